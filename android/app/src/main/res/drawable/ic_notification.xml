<!-- Named by smallIcon in src/services/native. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="-9" android:translateY="-10">
        <path
            android:fillColor="#ffffff"
            android:pathData="M25 12a23 23 0 0 1 23 23H25z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#ffffff"
            android:pathData="M22 20v15H13z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M11 38h42c-2 6-7 8-13 8h-3l-5 8h-5l1-8h-4c-6 0-11-2-13-8z" />
    </group>
</vector>
