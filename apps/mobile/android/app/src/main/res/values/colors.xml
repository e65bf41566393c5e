<resources>
    <color name="brand">#D92D20</color>
    <color name="ground">#F6F4F2</color>
</resources>
