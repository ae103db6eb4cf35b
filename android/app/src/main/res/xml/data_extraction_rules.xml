<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Clips and packages can be downloaded again. -->
<data-extraction-rules>
    <!-- Android skips the whole cloud backup, study progress included, above 25 MB. -->
    <cloud-backup>
        <exclude domain="file" path="clips/" />
        <exclude domain="file" path="packages/" />
        <exclude domain="file" path="photos/" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="clips/" />
        <exclude domain="file" path="packages/" />
    </device-transfer>
</data-extraction-rules>
