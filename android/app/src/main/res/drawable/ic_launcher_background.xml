<?xml version="1.0" encoding="utf-8"?>
<!-- splash_icon.xml and src/components/SunriseLogo.tsx repeat this artwork. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <!-- Sky -->
  <path android:pathData="M0,0 H108 V108 H0 Z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:type="linear"
        android:startX="54"
        android:startY="4"
        android:endX="54"
        android:endY="70"
        android:startColor="#1F2766"
        android:centerColor="#5B3C86"
        android:endColor="#C65F45" />
    </aapt:attr>
  </path>
</vector>
