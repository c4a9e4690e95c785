<resources>
    <string name="app_name">Ridgepace</string>
</resources>
