<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds only: Metro serves over HTTP, and the fake server's certificate is user-installed. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
