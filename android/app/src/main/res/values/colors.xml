<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#5E61F0</color>
    <color name="accent">#4F46E5</color>
    <color name="canvas">#F8FAFC</color>
</resources>
