<resources>
  <string name="app_name">Inkroute</string>
</resources>