<resources>
    <color name="accent">#A9A5FF</color>
    <color name="window_background">#0E1120</color>
</resources>
