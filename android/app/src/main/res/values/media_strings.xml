<resources>
    <string name="media_listener_label">Sidelight music controls</string>
</resources>
