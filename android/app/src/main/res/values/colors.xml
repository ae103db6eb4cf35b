<?xml version="1.0" encoding="utf-8"?>
<!-- The jade palette of src/ui/theme/palettes.json. -->
<resources>
    <color name="app_background">#FBF8E8</color>
    <color name="app_primary">#006B5F</color>
    <color name="logo_background">#006B5F</color>
</resources>
