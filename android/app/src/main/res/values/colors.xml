<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="brand_green">#62C268</color>
</resources>
