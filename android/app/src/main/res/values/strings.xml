<resources>
    <string name="app_name" translatable="false">Sidelight</string>

    <string name="handle_description">Open control panel</string>
    <string name="panel_title">Control panel</string>

    <string name="panel_service_title">Control panel is on</string>
    <string name="panel_service_text">Swipe in from the handle, or tap here to open it.</string>
    <string name="hold_service_title">Sidelight is active</string>
    <string name="hold_service_text">Shown while the flashlight is on or a setting is being changed.</string>

    <string name="channel_panel_service">Control panel status</string>
    <string name="channel_hold_service">Flashlight and background changes</string>
    <string name="channel_recorder_service">Recording in progress</string>
    <string name="channel_recording_result">Finished recordings</string>
    <string name="channel_profile_result">Profile problems</string>
    <string name="channel_profile_alarm">Automatic switching paused</string>

    <string name="video_player_missing">No app on this phone can play the recording.</string>
    <string name="video_missing">This recording has been moved or deleted.</string>
</resources>
