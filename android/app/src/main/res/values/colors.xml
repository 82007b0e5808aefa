<resources>
    <color name="accent">#5B5EEF</color>
    <color name="accent_text">#4F46E5</color>
    <color name="launch_background">#0F172A</color>
</resources>
