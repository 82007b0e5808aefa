<resources>
    <string name="app_name">Dueback</string>
</resources>
