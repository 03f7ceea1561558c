<?xml version="1.0" encoding="utf-8"?>
<!-- Google Play requires the splash screen of a watch app to show its launcher icon at 48 dp. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@mipmap/ic_launcher_round" android:gravity="center" android:width="48dp" android:height="48dp" />
</layer-list>
