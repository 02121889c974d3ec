<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- For the widget picker, and until the active theme's colors arrive. -->
    <color name="widget_background">#16181D</color>
    <color name="widget_tile">#2B2F38</color>
    <color name="widget_text">#F2F4F8</color>
    <color name="widget_accent">#A9CCFF</color>
    <color name="widget_on_accent">#0B1B33</color>

    <!-- Mid-gray shows on both light and dark themes. -->
    <color name="widget_ripple">#66808080</color>

    <dimen name="widget_radius">24dp</dimen>
    <dimen name="widget_padding">5dp</dimen>
    <dimen name="widget_tile_radius">16dp</dimen>
    <dimen name="widget_tile_inset">3dp</dimen>

    <style name="WidgetFill" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
    </style>

    <style name="WidgetShape" parent="WidgetFill">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">fitXY</item>
    </style>

    <style name="WidgetRow" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:baselineAligned">false</item>
    </style>

    <style name="WidgetCell" parent="">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">1</item>
    </style>

    <!-- Shrinks to fit one line. Auto-sizing needs a fixed width and height. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">16sp</item>
        <item name="android:autoSizeMaxTextSize">11sp</item>
        <item name="android:autoSizeMinTextSize">9sp</item>
        <item name="android:autoSizeStepGranularity">1px</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:gravity">center</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/widget_text</item>
    </style>

    <style name="WidgetPreviewCell" parent="WidgetCell">
        <item name="android:layout_margin">@dimen/widget_tile_inset</item>
        <item name="android:background">@drawable/widget_tile</item>
        <item name="android:scaleType">center</item>
    </style>
</resources>
