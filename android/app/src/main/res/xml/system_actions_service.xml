<?xml version="1.0" encoding="utf-8"?>
<!-- Without accessibilityEventTypes, the service receives no event. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:canRetrieveWindowContent="false"
    android:description="@string/system_actions_description"
    android:isAccessibilityTool="false"
    android:summary="@string/system_actions_summary" />
