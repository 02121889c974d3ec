<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/widget_ripple">
    <item
        android:id="@android:id/mask"
        android:drawable="@drawable/widget_surface" />
</ripple>
