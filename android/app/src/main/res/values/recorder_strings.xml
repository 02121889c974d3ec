<resources>
    <string name="recorder_notification_title">Screen recorder</string>
    <string name="recorder_notification_stop">Stop</string>
</resources>
