<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group
        android:translateX="64"
        android:translateY="64">
        <path
            android:fillColor="@color/accent"
            android:pathData="M18,0 h28 a18,18 0 0 1 18,18 v28 a18,18 0 0 1 -18,18 h-28 a18,18 0 0 1 -18,-18 v-28 a18,18 0 0 1 18,-18 z" />
        <path
            android:fillColor="@color/ink"
            android:fillType="evenOdd"
            android:pathData="@string/logo_mark_path" />
    </group>
</vector>
