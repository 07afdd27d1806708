<resources>
    <string name="app_name">Wingclock</string>
</resources>
