<resources>
    <string name="app_name">Jurat</string>
</resources>
