<resources>
    <string name="app_name">GateCue</string>
</resources>
