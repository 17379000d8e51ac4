<resources>
    <string name="app_name">Madang</string>
</resources>
