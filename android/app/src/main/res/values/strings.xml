<resources>
    <string name="app_name">Floorsight</string>
</resources>
