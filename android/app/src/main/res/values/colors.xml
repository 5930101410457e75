<resources>
    <color name="bootsplash_background">#1b1b24</color>
    <color name="brand">#3554d8</color>
</resources>
