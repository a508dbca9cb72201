<?xml version="1.0" encoding="utf-8"?>
<!--
    The card of assets/brand/logo.svg. The head, shoulders and check mark are holes,
    so this also serves as the monochrome layer, of which Android uses only the alpha.
-->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="22"
        android:translateY="22">
        <path
            android:fillColor="#06130A"
            android:fillType="evenOdd"
            android:pathData="M15,16 h34 a6,6 0 0 1 6,6 v20 a6,6 0 0 1 -6,6 h-34 a6,6 0 0 1 -6,-6 v-20 a6,6 0 0 1 6,-6 z
                M18,27.5 a4,4 0 0 1 8,0 a4,4 0 0 1 -8,0 z
                M15,40 a7,6.5 0 0 1 14,0 z
                M33.763,33.737 L38.263,38.237 A1.75,1.75 0 0 0 40.833,38.133 L49.333,28.133 A1.75,1.75 0 0 0 46.667,25.867 L39.396,34.421 L36.237,31.263 A1.75,1.75 0 0 0 33.763,33.737 z" />
    </group>
</vector>
