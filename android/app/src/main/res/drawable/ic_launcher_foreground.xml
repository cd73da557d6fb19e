<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="208"
  android:viewportHeight="208">
  <group android:translateX="54" android:translateY="54">
    <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="@string/seal_path"/>
  </group>
</vector>
