<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#A5B4FC</color>
    <color name="canvas">#0F172A</color>
</resources>
