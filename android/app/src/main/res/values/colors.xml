<resources>
    <color name="window_background">#F6F6F8</color>
    <color name="accent">#111113</color>
    <color name="launcher_background">#111113</color>
</resources>
