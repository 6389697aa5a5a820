<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/icon.svg by "npm run generate:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M39.64 69A17.5 17.5 0 1 1 68.36 69ZM52.5 49.5V59A1.5 1.5 0 0 0 53.25 60.3L59.8 64.07A1.5 1.5 0 0 0 61.3 61.47L55.5 58.12V49.5A1.5 1.5 0 0 0 52.5 49.5Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M30.5 46.6L41.8 38.15L42.7 39.35Q43.6 40.55 42.4 41.45L33.5 48.1Q32.3 49 31.4 47.8ZM77.5 46.6L66.2 38.15L65.3 39.35Q64.4 40.55 65.6 41.45L74.5 48.1Q75.7 49 76.6 47.8Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M28.6 47.6C22.5 38 37 27.5 54 27.5C71 27.5 85.5 38 79.4 47.6Q78.8 48.4 78 47.8L64.6 37.8Q63.8 37.2 63.6 35.8Q54 33.4 44.4 35.8Q44.2 37.2 43.4 37.8L30 47.8Q29.2 48.4 28.6 47.6Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M37 71.6H71A1.5 1.5 0 0 1 71 74.6H37A1.5 1.5 0 0 1 37 71.6Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M45 77.2H63A1.5 1.5 0 0 1 63 80.2H45A1.5 1.5 0 0 1 45 77.2Z" />
</vector>
