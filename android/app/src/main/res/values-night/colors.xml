<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="primary">#BAC3FF</color>
  <color name="window_background">#0E1019</color>
</resources>
