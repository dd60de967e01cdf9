<resources>
  <string name="app_name">Smart Camera</string>
  <string name="listening_channel">Listening in the background</string>
  <string name="listening_title">Listening for alerts</string>
  <string name="listening_text">You can turn this off under Account.</string>
</resources>
