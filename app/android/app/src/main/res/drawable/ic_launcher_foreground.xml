<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
    <path android:fillColor="#FBC658" android:fillType="evenOdd" android:pathData="M54,23L26,46V82H82V46Z M39,58a15,15 0,1 0,30 0a15,15 0,1 0,-30 0Z"/>
    <path android:fillColor="#06B6D4" android:pathData="M47,58a7,7 0,1 0,14 0a7,7 0,1 0,-14 0Z"/>
  </group>
</vector>
