<resources>
    <color name="background">#0B0F0D</color>
    <color name="accent">#BDEB5A</color>
</resources>
