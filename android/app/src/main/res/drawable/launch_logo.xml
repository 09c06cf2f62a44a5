<!-- A 96 dp logo, as in src/components/LaunchScreen.tsx, on the 288 dp canvas of the system splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/logo_background"
            android:strokeColor="@color/logo_border"
            android:strokeWidth="1"
            android:pathData="M17.5 0.5h29a17 17 0 0 1 17 17v29a17 17 0 0 1 -17 17h-29a17 17 0 0 1 -17 -17v-29a17 17 0 0 1 17 -17z" />
        <path
            android:fillColor="@color/logo_sail"
            android:pathData="M25 12a23 23 0 0 1 23 23H25z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="@color/logo_sail"
            android:pathData="M22 20v15H13z" />
        <path
            android:fillColor="@color/logo_hull"
            android:pathData="M11 38h42c-2 6-7 8-13 8h-3l-5 8h-5l1-8h-4c-6 0-11-2-13-8z" />
    </group>
</vector>
