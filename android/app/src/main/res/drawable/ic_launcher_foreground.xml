<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:fillColor="@color/ink"
            android:fillType="evenOdd"
            android:pathData="@string/logo_mark_path" />
    </group>
</vector>
