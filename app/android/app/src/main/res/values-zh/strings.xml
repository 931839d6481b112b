<resources>
    <string name="app_name">Expat 社交</string>
</resources>
