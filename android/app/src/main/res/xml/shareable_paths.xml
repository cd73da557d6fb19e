<!-- The directories of src/services/native/directories.ts whose files the app may hand to another app. -->
<paths>
  <files-path name="attachments" path="attachments/"/>
  <cache-path name="temporary" path="temporary/"/>
</paths>
