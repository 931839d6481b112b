<resources>
    <string name="app_name">ExpatSocial</string>
</resources>
