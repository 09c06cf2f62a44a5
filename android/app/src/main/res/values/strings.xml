<resources>
    <string name="app_name">Daykeel</string>
</resources>
