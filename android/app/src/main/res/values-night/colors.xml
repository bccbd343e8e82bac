<resources>
    <!-- The tokens of the same names in src/theme/palettes.ts. -->
    <color name="surface">#111312</color>
    <color name="accent">#5fd08a</color>
</resources>
