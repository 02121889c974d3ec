<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "flashlight" (ISC license) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 13v1 M17 2a1 1 0 0 1 1 1v4a3 3 0 0 1 -0.6 1.8l-0.6 0.8A4 4 0 0 0 16 12v8a2 2 0 0 1 -2 2h-4a2 2 0 0 1 -2 -2v-8a4 4 0 0 0 -0.8 -2.4l-0.6 -0.8A3 3 0 0 1 6 7V3a1 1 0 0 1 1 -1z M6 6h12"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
