<resources>
    <color name="window_background">#000000</color>
    <color name="accent">#FFFFFF</color>
</resources>
