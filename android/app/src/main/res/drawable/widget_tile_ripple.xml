<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/widget_ripple">
    <item
        android:id="@android:id/mask"
        android:bottom="@dimen/widget_tile_inset"
        android:drawable="@drawable/widget_tile"
        android:left="@dimen/widget_tile_inset"
        android:right="@dimen/widget_tile_inset"
        android:top="@dimen/widget_tile_inset" />
</ripple>
