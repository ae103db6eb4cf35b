<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0D1715</color>
    <color name="app_primary">#54DCC6</color>
</resources>
