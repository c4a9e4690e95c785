<resources>
    <color name="brand_background">#12241D</color>
    <color name="background">#F5F6F3</color>
    <color name="accent">#0A6B4A</color>
</resources>
