<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/logo.svg, scaled into the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="22.3"
        android:translateY="22.3">
        <path
            android:pathData="M37,49 l17,20 l23,-27"
            android:strokeColor="#7dffc9"
            android:strokeWidth="8" />
        <path
            android:pathData="M24,75 V24 h20 l8,8 v9 l-8,8 H24"
            android:strokeColor="#ffffff"
            android:strokeWidth="8" />
    </group>
</vector>
