<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFill">

    <ImageView
        android:id="@+id/widget_surface"
        style="@style/WidgetShape"
        android:src="@drawable/widget_surface" />

    <LinearLayout
        style="@style/WidgetFill"
        android:orientation="vertical"
        android:padding="@dimen/widget_padding">

        <LinearLayout
            android:id="@+id/widget_top_row"
            style="@style/WidgetRow" />

        <LinearLayout
            android:id="@+id/widget_bottom_row"
            style="@style/WidgetRow" />
    </LinearLayout>
</FrameLayout>
