<resources>
    <color name="accent_text">#A5B4FC</color>
</resources>
