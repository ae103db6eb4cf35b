<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep equal to cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="clips/" />
    <exclude domain="file" path="packages/" />
    <exclude domain="file" path="photos/" />
</full-backup-content>
