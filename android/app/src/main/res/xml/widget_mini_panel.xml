<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_mini_panel_description"
    android:initialLayout="@layout/widget_mini_panel"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_mini_panel_preview"
    android:previewLayout="@layout/widget_mini_panel_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
