<?xml version="1.0" encoding="utf-8"?>
<!-- These resources are looked up by name at run time, which a resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/ringtone_*,@raw/alarm_chime,@drawable/ic_notification" />
