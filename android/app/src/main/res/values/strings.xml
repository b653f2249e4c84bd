<resources>
    <string name="app_name">Lacinota</string>
</resources>
