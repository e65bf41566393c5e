<resources>
    <string name="app_name">Huoyuan</string>
</resources>
