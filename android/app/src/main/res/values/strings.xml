<resources>
    <string name="app_name">Champa</string>
</resources>
