<resources>
    <string name="app_name">Expat Social</string>
</resources>
