<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/palette.json. -->
<resources>
    <color name="accent">#FFC83D</color>
    <color name="ink">#15171C</color>
    <color name="background">#F4F4F6</color>
    <color name="foreground">#15171C</color>
</resources>
