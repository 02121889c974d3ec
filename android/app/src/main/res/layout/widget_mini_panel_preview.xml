<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher inflates this without AppCompat, so tints are android:tint. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    style="@style/WidgetFill"
    android:background="@drawable/widget_surface"
    android:orientation="vertical"
    android:padding="@dimen/widget_padding"
    tools:ignore="UseAppTint">

    <LinearLayout style="@style/WidgetRow">

        <ImageView
            style="@style/WidgetPreviewCell"
            android:background="@drawable/widget_tile_active"
            android:contentDescription="@string/widget_flashlight"
            android:src="@drawable/ic_widget_flashlight"
            android:tint="@color/widget_on_accent" />

        <ImageView
            style="@style/WidgetPreviewCell"
            android:contentDescription="@string/widget_dnd"
            android:src="@drawable/ic_widget_moon" />
    </LinearLayout>

    <LinearLayout style="@style/WidgetRow">

        <ImageView
            style="@style/WidgetPreviewCell"
            android:contentDescription="@string/widget_rotation"
            android:src="@drawable/ic_widget_rotate_cw" />

        <ImageView
            style="@style/WidgetPreviewCell"
            android:contentDescription="@string/widget_ring_mode"
            android:src="@drawable/ic_widget_bell" />
    </LinearLayout>
</LinearLayout>
