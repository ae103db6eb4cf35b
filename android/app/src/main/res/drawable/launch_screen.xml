<?xml version="1.0" encoding="utf-8"?>
<!-- Reproduces the Android 12 splash screen, whose icon is 288 dp, on earlier versions. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/logo_background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
