<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "vibrate" (ISC license) -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2 8l2 2 -2 2 2 2 -2 2 M22 8l-2 2 2 2 -2 2 2 2 M10 5h4a2 2 0 0 1 2 2v10a2 2 0 0 1 -2 2h-4a2 2 0 0 1 -2 -2V7a2 2 0 0 1 2 -2z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
