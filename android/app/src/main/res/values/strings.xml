<resources>
  <string name="app_name">Wakerota</string>
</resources>