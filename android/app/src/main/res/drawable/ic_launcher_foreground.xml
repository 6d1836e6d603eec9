<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.95"
        android:scaleY="0.95"
        android:translateX="31.2"
        android:translateY="27">
        <path
            android:fillColor="#0E7BB0"
            android:pathData="M24,3C12.4,3 3,12.3 3,23.8C3,38 17.6,51 24,57C30.4,51 45,38 45,23.8C45,12.3 35.6,3 24,3Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M13.4,15a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M21.4,15a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M29.4,15a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M13.4,23a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M21.4,23a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M29.4,23a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M13.4,31a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M21.4,31a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z M29.4,31a2.6,2.6 0 1,0 5.2,0a2.6,2.6 0 1,0 -5.2,0Z" />
        <path
            android:fillColor="#F4C24B"
            android:pathData="M20.9,39.5a3.1,3.1 0 1,0 6.2,0a3.1,3.1 0 1,0 -6.2,0Z" />
    </group>
</vector>
