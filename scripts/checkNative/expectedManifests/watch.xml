<!-- The entries that the watch app must have or remove, besides those of shared.xml. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-feature android:name="android.hardware.type.watch" />

  <uses-permission android:name="android.permission.ACTIVITY_RECOGNITION" />
  <uses-permission android:name="android.permission.BODY_SENSORS" android:maxSdkVersion="35" />
  <uses-permission
    android:name="android.permission.BODY_SENSORS_BACKGROUND"
    android:maxSdkVersion="35" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_HEALTH" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" />
  <uses-permission android:name="android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND" />
  <uses-permission android:name="android.permission.health.READ_HEART_RATE" />
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

  <application>
    <uses-library android:name="com.google.android.wearable" />
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

    <service
      android:name="app.lento.monitorservice.MonitorService"
      android:exported="false"
      android:foregroundServiceType="health" />
    <receiver android:name="app.lento.monitorservice.AlertActionReceiver" android:exported="false" />
    <receiver android:name="app.lento.monitorservice.DeadlineReceiver" android:exported="false" />
    <receiver android:name="app.lento.monitorservice.RestartReceiver">
      <intent-filter>
        <action android:name="android.intent.action.BOOT_COMPLETED" />
        <action android:name="android.intent.action.MY_PACKAGE_REPLACED" />
      </intent-filter>
    </receiver>

    <service
      android:name="app.lento.watchsurfaces.PacingTileService"
      android:exported="true"
      android:permission="com.google.android.wearable.permission.BIND_TILE_PROVIDER">
      <intent-filter>
        <action android:name="androidx.wear.tiles.action.BIND_TILE_PROVIDER" />
      </intent-filter>
      <meta-data android:name="androidx.wear.tiles.PREVIEW" />
    </service>
    <service
      android:name="app.lento.watchsurfaces.HeartRateComplicationService"
      android:exported="true"
      android:permission="com.google.android.wearable.permission.BIND_COMPLICATION_PROVIDER">
      <intent-filter>
        <action android:name="android.support.wearable.complications.ACTION_COMPLICATION_UPDATE_REQUEST" />
      </intent-filter>
      <meta-data
        android:name="android.support.wearable.complications.SUPPORTED_TYPES"
        android:value="RANGED_VALUE,SHORT_TEXT" />
    </service>
  </application>
</manifest>
