<resources>
    <color name="brand_background">#0A0F16</color>

    <!-- Light theme tokens of src/components/theme. -->
    <color name="theme_background">#F1F4F8</color>
    <color name="theme_surface">#FFFFFF</color>
    <color name="theme_text">#0E1A27</color>
    <color name="theme_primary">#0A5FA3</color>
</resources>
