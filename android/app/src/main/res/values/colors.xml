<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="primary">#3A4CB4</color>
  <color name="window_background">#F3F3FA</color>
  <color name="splash_background">#1F2766</color>
</resources>
