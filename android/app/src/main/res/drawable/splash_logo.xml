<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group android:translateX="94" android:translateY="94">
    <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="@string/seal_path"/>
  </group>
</vector>
