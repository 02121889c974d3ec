<?xml version="1.0" encoding="utf-8"?>
<!-- Feather "moon" (MIT license) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M21 12.79A9 9 0 1 1 11.21 3A7 7 0 0 0 21 12.79z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
