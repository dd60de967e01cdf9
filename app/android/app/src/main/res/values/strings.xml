<resources>
  <string name="app_name">Smart Camera</string>
</resources>