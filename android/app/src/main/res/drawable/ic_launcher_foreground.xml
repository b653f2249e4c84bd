<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Fits the logo's 100-unit grid into the 66dp safe zone of an adaptive icon. -->
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="19"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32,23L37.43,17.56Q38,17 38.57,17.56L44,23L49.43,17.56Q50,17 50.57,17.56L56,23L61.43,17.56Q62,17 62.57,17.56L68,23V59H32z" />
        <path
            android:fillColor="#5E61F0"
            android:pathData="M40,31h20a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-20a2,2 0 0 1 -2,-2v0a2,2 0 0 1 2,-2zM40,40h11a2,2 0 0 1 2,2v0a2,2 0 0 1 -2,2h-11a2,2 0 0 1 -2,-2v0a2,2 0 0 1 2,-2z" />
        <path
            android:fillColor="#0F172A"
            android:pathData="M26,52h48a7,7 0 0 1 7,7v14a7,7 0 0 1 -7,7h-48a7,7 0 0 1 -7,-7v-14a7,7 0 0 1 7,-7z" />
        <path
            android:fillColor="#F59E0B"
            android:pathData="M43,63h14a3,3 0 0 1 3,3v0a3,3 0 0 1 -3,3h-14a3,3 0 0 1 -3,-3v0a3,3 0 0 1 3,-3z" />
    </group>
</vector>
