<resources>
    <string name="app_name">Lonsira</string>
</resources>
