<resources>
    <color name="page">#F4F4F5</color>
</resources>
