<?xml version="1.0" encoding="utf-8"?>
<!-- Feather "rotate-cw" (MIT license) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M23 4v6h-6 M20.49 15a9 9 0 1 1 -2.12 -9.36L23 10"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
