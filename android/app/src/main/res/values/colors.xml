<resources>
    <!-- The tokens of the same names in src/theme/palettes.ts. -->
    <color name="surface">#ffffff</color>
    <color name="accent">#17733f</color>
</resources>
