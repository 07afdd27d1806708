<resources>
    <!-- Dark theme tokens of src/components/theme. -->
    <color name="theme_background">#0A0F16</color>
    <color name="theme_surface">#131B26</color>
    <color name="theme_text">#DDE5EE</color>
    <color name="theme_primary">#6CC0EE</color>
</resources>
