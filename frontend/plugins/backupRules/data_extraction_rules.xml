<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. A cloud backup over 25 MB is skipped entirely, so it holds the database and no photos.
  Shared preferences are omitted: the sync token in them is encrypted with a key that cannot leave the device.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
