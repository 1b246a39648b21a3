<resources>
    <!-- The values of the same names in src/theme/colors.js. -->
    <color name="navy">#021526</color>
    <color name="primary">#C93814</color>
</resources>
