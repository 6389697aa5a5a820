<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="32dp"
    android:height="32dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8,5 H21 V19 H8 L2.5,12 Z M11.5,9.5 L16.5,14.5 M16.5,9.5 L11.5,14.5"
        android:strokeWidth="2"
        android:strokeColor="@color/sum_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
