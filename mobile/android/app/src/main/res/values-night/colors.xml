<resources>
    <color name="accent">#B9A2FF</color>
</resources>
