<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
    <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_LOCATION" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
    <uses-permission android:name="android.permission.VIBRATE" />
    <uses-permission android:name="android.permission.WAKE_LOCK" />
    <uses-permission android:name="android.permission.health.READ_DISTANCE" />
    <uses-permission android:name="android.permission.health.READ_ELEVATION_GAINED" />
    <uses-permission android:name="android.permission.health.READ_EXERCISE" />
    <uses-permission android:name="android.permission.health.READ_EXERCISE_ROUTES" />
    <uses-permission android:name="android.permission.health.READ_HEALTH_DATA_HISTORY" />
    <uses-permission android:name="android.permission.health.READ_HEART_RATE" />

    <!-- Libraries declare these; the app writes only to its cache and uses inexact alarms. -->
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />

    <!-- The makers' power managers, which Android 11 otherwise hides from Notifee. -->
    <queries>
      <package android:name="com.asus.mobilemanager" />
      <package android:name="com.coloros.oppoguardelf" />
      <package android:name="com.coloros.safecenter" />
      <package android:name="com.evenwell.powersaving.g3" />
      <package android:name="com.huawei.systemmanager" />
      <package android:name="com.iqoo.secure" />
      <package android:name="com.meizu.safe" />
      <package android:name="com.miui.securitycenter" />
      <package android:name="com.oneplus.security" />
      <package android:name="com.samsung.android.lool" />
      <package android:name="com.samsung.android.sm" />
      <package android:name="com.vivo.permissionmanager" />
    </queries>

    <!-- largeHeap: react-native-fs holds several copies of a picked file, of up to 64 MB, in the Java heap. -->
    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:largeHeap="true"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="${usesCleartextTraffic}"
      android:supportsRtl="false">
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:theme="@style/LaunchTheme"
        android:screenOrientation="portrait"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="ridgepace" />
        </intent-filter>
        <!-- A content URI often has no extension, and many apps send track files as octet-stream. -->
        <intent-filter tools:ignore="AppLinkUrlError">
            <action android:name="android.intent.action.VIEW" />
            <action android:name="android.intent.action.SEND" />
            <action android:name="android.intent.action.SEND_MULTIPLE" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:mimeType="application/gpx" />
            <data android:mimeType="application/gpx+xml" />
            <data android:mimeType="application/tcx+xml" />
            <data android:mimeType="application/vnd.garmin.tcx+xml" />
            <data android:mimeType="application/fit" />
            <data android:mimeType="application/vnd.ant.fit" />
            <data android:mimeType="application/vnd.google-earth.kml+xml" />
            <data android:mimeType="application/vnd.google-earth.kmz" />
            <data android:mimeType="application/geo+json" />
            <data android:mimeType="application/xml" />
            <data android:mimeType="text/xml" />
            <data android:mimeType="text/csv" />
            <data android:mimeType="text/comma-separated-values" />
            <data android:mimeType="application/zip" />
            <data android:mimeType="application/x-zip-compressed" />
            <data android:mimeType="application/gzip" />
            <data android:mimeType="application/x-gzip" />
            <data android:mimeType="application/octet-stream" />
        </intent-filter>
      </activity>

      <!-- Health Connect's link to the privacy policy: the activity up to Android 13, then the alias. -->
      <activity
        android:name=".PrivacyPolicyActivity"
        android:exported="true">
        <intent-filter>
            <action android:name="androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" />
        </intent-filter>
      </activity>
      <activity-alias
        android:name=".ViewPermissionUsageActivity"
        android:targetActivity=".PrivacyPolicyActivity"
        android:permission="android.permission.START_VIEW_PERMISSION_USAGE"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.VIEW_PERMISSION_USAGE" />
            <category android:name="android.intent.category.HEALTH_PERMISSIONS" />
        </intent-filter>
      </activity-alias>

      <!-- Notifee declares this service as shortService, which Android stops after a few minutes. -->
      <service
        android:name="app.notifee.core.ForegroundService"
        android:exported="false"
        android:foregroundServiceType="location"
        tools:replace="android:foregroundServiceType" />
    </application>
</manifest>
