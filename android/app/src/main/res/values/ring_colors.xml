<?xml version="1.0" encoding="utf-8"?>
<!-- Colors of the default theme. The sum screen is always dark, and cannot read the chosen theme before unlock. -->
<resources>
    <color name="notification_accent">#00696B</color>
    <color name="sum_background">#0C1516</color>
    <color name="sum_error">#FFB4A3</color>
    <color name="sum_key">#172324</color>
    <color name="sum_primary">#6FD8D6</color>
    <color name="sum_text">#DCE6E5</color>
</resources>
