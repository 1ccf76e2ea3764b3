<resources>
    <color name="navy">#001F3F</color>
    <color name="page">#FFFFFF</color>
    <color name="accent">@color/navy</color>
</resources>
