<?xml version="1.0" encoding="utf-8"?>
<!-- splash_icon.xml and src/components/SunriseLogo.tsx repeat this artwork. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <!-- Halos and sun -->
  <path
    android:fillColor="#FFC978"
    android:fillAlpha="0.12"
    android:pathData="M22,55 a32,32 0 1 0 64,0 a32,32 0 1 0 -64,0 Z" />
  <path
    android:fillColor="#FFC978"
    android:fillAlpha="0.2"
    android:pathData="M28,55 a26,26 0 1 0 52,0 a26,26 0 1 0 -52,0 Z" />
  <path
    android:fillColor="#FFC978"
    android:pathData="M34,55 a20,20 0 1 0 40,0 a20,20 0 1 0 -40,0 Z" />
  <!-- Clock hands -->
  <path
    android:strokeColor="#3A2300"
    android:strokeWidth="3.4"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:pathData="M54,42.5 V55 L62,50.4" />
  <!-- Hills -->
  <path
    android:fillColor="#352C7A"
    android:pathData="M0,74 C14,70 24,64 38,65 C52,66 60,72 72,71 C84,70 94,63 108,63 V108 H0 Z" />
  <path
    android:fillColor="#16184A"
    android:pathData="M0,78 C14,82 26,81 40,78 C56,74.5 68,77 80,79 C90,80.5 100,79 108,76 V108 H0 Z" />
</vector>
