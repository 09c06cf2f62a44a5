<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later transfer data to a new phone even if allowBackup is false. The session's
  Keystore key is not transferred, so the copy could not be decrypted.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
