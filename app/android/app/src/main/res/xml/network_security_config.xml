<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <!-- A home server signs its own certificate, so the authority that the user installs counts too. -->
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system"/>
      <certificates src="user"/>
    </trust-anchors>
  </base-config>
  <!-- For Metro and a server on the developer's computer: adb reverse, or the emulator's host. -->
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">10.0.2.2</domain>
  </domain-config>
</network-security-config>
