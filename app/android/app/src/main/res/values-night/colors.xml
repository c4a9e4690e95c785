<resources>
    <color name="accent">#BDEB5A</color>
</resources>
