<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher inflates this without AppCompat, so tints are android:tint. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:id="@android:id/background"
    style="@style/WidgetFill"
    android:contentDescription="@string/widget_open_panel"
    android:foreground="@drawable/widget_ripple"
    tools:ignore="UseAppTint">

    <ImageView
        android:id="@+id/widget_surface"
        style="@style/WidgetShape"
        android:src="@drawable/widget_surface" />

    <LinearLayout
        style="@style/WidgetFill"
        android:gravity="center"
        android:importantForAccessibility="noHideDescendants"
        android:paddingHorizontal="8dp">

        <FrameLayout
            android:layout_width="40dp"
            android:layout_height="40dp">

            <ImageView
                android:id="@+id/widget_icon_surface"
                style="@style/WidgetShape"
                android:src="@drawable/widget_tile_active" />

            <ImageView
                android:id="@+id/widget_icon"
                style="@style/WidgetShape"
                android:padding="10dp"
                android:src="@drawable/ic_widget_panel"
                android:tint="@color/widget_on_accent" />
        </FrameLayout>

        <TextView
            android:id="@+id/widget_label"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginStart="10dp"
            android:ellipsize="end"
            android:fontFamily="sans-serif-medium"
            android:maxLines="2"
            android:text="@string/widget_open_panel"
            android:textColor="@color/widget_text"
            android:textSize="14sp" />
    </LinearLayout>
</FrameLayout>
