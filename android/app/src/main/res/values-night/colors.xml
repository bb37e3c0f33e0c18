<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#121418</color>
    <color name="foreground">#F6F6F8</color>
</resources>
