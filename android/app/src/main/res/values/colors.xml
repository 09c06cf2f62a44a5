<resources>
    <!-- These repeat src/theme/palette.ts. -->
    <color name="canvas">#f9fafb</color>
    <color name="link">#2563eb</color>
    <color name="logo_background">#0f172a</color>
    <color name="logo_border">#0f172a</color>
    <color name="logo_sail">#f5b033</color>
    <color name="logo_hull">#ffffff</color>
</resources>
