<resources>
    <color name="brand">#5A31E1</color>
    <color name="accent">@color/brand</color>
</resources>
