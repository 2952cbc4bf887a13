<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Wakerota</string>

    <!-- The fallback alarm runs without JavaScript, so its text cannot come from i18next. -->
    <string name="fallback_channel_name">Backup alarm</string>
    <string name="fallback_channel_description">Rings when your alarm can’t, such as after a restart before you unlock your phone.</string>
    <string name="fallback_title">Alarm</string>
    <string name="fallback_text">Tap to open and dismiss</string>
</resources>
