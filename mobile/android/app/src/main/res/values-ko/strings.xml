<resources>
    <string name="app_name">마당</string>
</resources>
