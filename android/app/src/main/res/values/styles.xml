<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/theme_primary</item>
        <item name="colorPrimary">@color/theme_surface</item>
        <item name="colorBackgroundFloating">@color/theme_surface</item>
        <item name="android:colorBackgroundFloating">@color/theme_surface</item>
        <item name="android:colorForeground">@color/theme_text</item>
        <item name="android:windowBackground">@color/theme_background</item>
        <!-- Text fields draw their own outline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <!-- Always dark, because the stored theme setting is unknown until JavaScript runs. -->
    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/brand_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
