<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="60" android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-24">
        <path android:pathData="M39,64 L46,54 L50.5,59 L58,47 L69,64" android:strokeColor="#FFFFFF"
            android:strokeWidth="4.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M30,57a24,24 0 1,0 48,0a24,24 0 1,0 -48,0M49,26.5h10M54,26.5v6"
            android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" />
    </group>
</vector>
