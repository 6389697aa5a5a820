<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M4.5,13 a7.5,7.5 0 1,0 15,0 a7.5,7.5 0 1,0 -15,0 M12,9 V13 L14.5,15 M3,6 L6.5,3 M21,6 L17.5,3 M7,19 L5.5,21 M17,19 L18.5,21"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
