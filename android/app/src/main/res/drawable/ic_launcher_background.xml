<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#06434B" android:pathData="M0 0H108V108H0Z" />
    <path android:fillColor="#07555C" android:pathData="M13 59A41 41 0 1 1 95 59A41 41 0 1 1 13 59Z" />
    <path android:fillColor="#09696D" android:pathData="M24 59A30 30 0 1 1 84 59A30 30 0 1 1 24 59Z" />
    <path android:fillColor="#05343C" android:pathData="M0 69H108V108H0Z" />
</vector>
