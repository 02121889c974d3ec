<resources>
    <string name="system_actions_label">Sidelight</string>
    <string name="system_actions_summary">Screenshot, lock screen, power menu and corner swipe</string>
    <string name="system_actions_description">Sidelight uses this to take a screenshot, lock the screen and open the power menu when you tap those tiles, and to open the panel with a swipe from the top-right corner. It cannot read your screen or what you type, and it collects nothing.</string>
</resources>
