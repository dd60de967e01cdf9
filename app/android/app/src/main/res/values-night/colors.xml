<resources>
  <color name="colorPrimary">#94A3B8</color>
  <color name="window_background">#000000</color>
</resources>
