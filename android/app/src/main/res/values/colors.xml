<resources>
    <!-- background and primary mirror src/shared/theme/colors.ts. -->
    <color name="background">#F8FAFC</color>
    <color name="primary">#0E7BB0</color>
    <color name="launcher_background">#FFFFFF</color>
</resources>
