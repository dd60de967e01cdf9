<resources>
  <color name="colorPrimary">#64748B</color>
  <color name="icon_background">#0F172A</color>
  <color name="window_background">#FFFFFF</color>
</resources>
