<resources>
    <color name="page">#0A0A0B</color>
</resources>
