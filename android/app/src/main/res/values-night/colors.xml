<resources>
    <color name="page">#121212</color>
    <color name="accent">#F6B432</color>
</resources>
