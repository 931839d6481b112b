<resources>
    <color name="background">#141210</color>
</resources>
