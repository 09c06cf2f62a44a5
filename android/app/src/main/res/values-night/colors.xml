<resources>
    <color name="canvas">#101010</color>
    <color name="link">#60a5fa</color>
    <color name="logo_border">#333338</color>
</resources>
