<resources>
    <color name="accent">#4338CA</color>
    <color name="bootsplash_background">#4338CA</color>
    <color name="launcher_background">#4338CA</color>
    <color name="window_background">#F6F7FB</color>
</resources>
