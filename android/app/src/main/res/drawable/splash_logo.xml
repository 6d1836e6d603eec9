<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="96"
        android:translateY="84">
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
