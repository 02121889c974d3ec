<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_cell"
    style="@style/WidgetCell"
    android:foreground="@drawable/widget_tile_ripple"
    android:padding="@dimen/widget_tile_inset">

    <ImageView
        android:id="@+id/widget_icon_surface"
        style="@style/WidgetShape"
        android:src="@drawable/widget_tile" />

    <LinearLayout
        style="@style/WidgetFill"
        android:gravity="center"
        android:importantForAccessibility="noHideDescendants"
        android:orientation="vertical"
        android:paddingHorizontal="3dp">

        <ImageView
            android:id="@+id/widget_icon"
            android:layout_width="22dp"
            android:layout_height="22dp"
            android:importantForAccessibility="no" />

        <TextView
            android:id="@+id/widget_label"
            style="@style/WidgetText"
            android:layout_marginTop="4dp" />

        <TextView
            android:id="@+id/widget_status"
            style="@style/WidgetText"
            android:layout_height="14sp"
            android:autoSizeMaxTextSize="10sp"
            android:fontFamily="sans-serif" />
    </LinearLayout>
</FrameLayout>
