<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="4" android:translateY="4">
    <path android:fillColor="@android:color/white" android:fillType="evenOdd" android:pathData="@string/seal_path"/>
  </group>
</vector>
