<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M39,64 L46,54 L50.5,59 L58,47 L69,64" android:strokeColor="#BDEB5A"
            android:strokeWidth="4.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M30,57a24,24 0 1,0 48,0a24,24 0 1,0 -48,0M49,26.5h10M54,26.5v6"
            android:strokeColor="#F1F5F2" android:strokeWidth="4" android:strokeLineCap="round" />
    </group>
</vector>
