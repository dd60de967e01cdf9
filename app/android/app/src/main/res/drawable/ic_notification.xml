<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M12,1.5L2,9.5V22H22V9.5Z M6.5,14a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0Z M9.5,14a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0Z"/>
</vector>
