<!-- The logo's 64 units fill the 72 dp that a launcher shows. A themed icon uses only the alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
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
