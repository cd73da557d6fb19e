<resources>
  <!-- feature, featureAccent and primary in src/theme/colors.ts -->
  <color name="navy">#233A68</color>
  <color name="accent">#5BE58B</color>
  <color name="primary">#1B7A33</color>
</resources>
