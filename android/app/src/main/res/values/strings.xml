<resources>
    <string name="app_name">Florula</string>
</resources>
