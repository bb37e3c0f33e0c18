<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The mark of src/assets/logo.svg on its 64-unit grid, with the dashes cut out. -->
    <string name="logo_mark_path" translatable="false">M32,12 l18,14 v8 a4,4 0 0 0 0,8 v7 a3,3 0 0 1 -3,3 H17 a3,3 0 0 1 -3,-3 v-7 a4,4 0 0 0 0,-8 v-8 z M22,36.75 h2.5 a1.25,1.25 0 0 1 0,2.5 h-2.5 a1.25,1.25 0 0 1 0,-2.5 z M27.8,36.75 h2.5 a1.25,1.25 0 0 1 0,2.5 h-2.5 a1.25,1.25 0 0 1 0,-2.5 z M33.6,36.75 h2.5 a1.25,1.25 0 0 1 0,2.5 h-2.5 a1.25,1.25 0 0 1 0,-2.5 z M39.4,36.75 h2.5 a1.25,1.25 0 0 1 0,2.5 h-2.5 a1.25,1.25 0 0 1 0,-2.5 z</string>
</resources>
