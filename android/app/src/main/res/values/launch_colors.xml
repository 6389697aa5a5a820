<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/icon.svg by "npm run generate:icons". -->
<resources>
    <color name="launch_background">#06434B</color>
</resources>
