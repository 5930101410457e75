<resources>
    <string name="app_name">Rubrica</string>
</resources>
