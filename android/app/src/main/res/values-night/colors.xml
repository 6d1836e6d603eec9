<resources>
    <color name="background">#0B1220</color>
    <color name="primary">#5CC0F0</color>
</resources>
