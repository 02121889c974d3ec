<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_open_panel">Open panel</string>
    <string name="widget_open_panel_description">Open your control panel with one tap</string>
    <string name="widget_mini_panel">Mini panel</string>
    <string name="widget_mini_panel_description">Flashlight, Do Not Disturb, auto-rotate and ring mode</string>
    <string name="widget_flashlight">Flashlight</string>
    <string name="widget_dnd">DND</string>
    <string name="widget_rotation">Rotate</string>
    <string name="widget_ring_mode">Sound</string>
</resources>
