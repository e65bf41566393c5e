<resources>
    <string name="app_name">货源</string>
</resources>
