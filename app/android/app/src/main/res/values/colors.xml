<resources>
    <color name="background">#FAF7F2</color>
    <color name="brand">#BF3624</color>
</resources>
