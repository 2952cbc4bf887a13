<?xml version="1.0" encoding="utf-8"?>
<!-- The silhouette of ic_launcher_monochrome.xml, with 1 dp of padding. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="66"
  android:viewportHeight="66">
  <group
    android:translateX="-21"
    android:translateY="-18">
    <!-- Sun, with the clock hands cut out -->
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M38.4,64 A18,18 0 1 1 65.2,69.1 C56,68.6 49,64 38.4,64 Z M51.8,44.5 a2.2,2.2 0 0 1 4.4,0 V52.2 L60.3,49.8 A2.2,2.2 0 0 1 62.5,53.7 L55.1,57.9 A2.2,2.2 0 0 1 51.8,56 Z" />
    <!-- Rays -->
    <path
      android:strokeColor="#FFFFFF"
      android:strokeWidth="4.4"
      android:strokeLineCap="round"
      android:pathData="M30.4,50.8 L26.4,50.1 M38.6,36.6 L36.0,33.6 M54.0,31.0 L54.0,27.0 M69.4,36.6 L72.0,33.6 M77.6,50.8 L81.6,50.1" />
    <!-- Hill -->
    <path
      android:strokeColor="#FFFFFF"
      android:strokeWidth="4.4"
      android:strokeLineCap="round"
      android:pathData="M29,71.2 C33,70.2 36,70 39,70 C49,70 56,75.2 66,75.2 C70,75.2 74,74.4 77.5,73" />
  </group>
</vector>
