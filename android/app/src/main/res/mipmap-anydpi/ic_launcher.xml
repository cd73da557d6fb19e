<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="150"
  android:viewportHeight="150">
  <path android:fillColor="@color/navy" android:pathData="M6,75A69,69 0 1 0 144,75A69,69 0 1 0 6,75Z"/>
  <group android:translateX="25" android:translateY="25">
    <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="@string/seal_path"/>
  </group>
</vector>
