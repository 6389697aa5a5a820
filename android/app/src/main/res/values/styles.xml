<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
    </style>

    <style name="SumTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:navigationBarColor">@color/sum_background</item>
        <item name="android:statusBarColor">@color/sum_background</item>
        <item name="android:windowBackground">@color/sum_background</item>
    </style>

    <style name="SumText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginBottom">8dp</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/sum_text</item>
    </style>

    <style name="SumText.Number">
        <item name="android:accessibilityLiveRegion">polite</item>
        <item name="android:textDirection">ltr</item>
        <item name="android:textSize">48sp</item>
    </style>

    <style name="SumKey">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_columnWeight">1</item>
        <item name="android:layout_gravity">fill</item>
        <item name="android:layout_margin">4dp</item>
        <item name="android:background">@drawable/sum_key_background</item>
        <item name="android:minHeight">64dp</item>
        <item name="android:stateListAnimator">@null</item>
    </style>

    <style name="SumKey.Text">
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/sum_text</item>
        <item name="android:textSize">28sp</item>
    </style>
</resources>
