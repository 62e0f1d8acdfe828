<resources>
    <string name="app_name">Rafiq</string>
</resources>
