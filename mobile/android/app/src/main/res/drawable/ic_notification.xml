<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M6.5,2H9.2A1.8,1.8 0 0 1 11,3.8V9.2A1.8,1.8 0 0 1 9.2,11H3.8A1.8,1.8 0 0 1 2,9.2V6.5A4.5,4.5 0 0 1 6.5,2Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M14.8,2H17.5A4.5,4.5 0 0 1 22,6.5V9.2A1.8,1.8 0 0 1 20.2,11H14.8A1.8,1.8 0 0 1 13,9.2V3.8A1.8,1.8 0 0 1 14.8,2Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M3.8,13H9.2A1.8,1.8 0 0 1 11,14.8V20.2A1.8,1.8 0 0 1 9.2,22H6.5A4.5,4.5 0 0 1 2,17.5V14.8A1.8,1.8 0 0 1 3.8,13Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M14.8,13H20.2A1.8,1.8 0 0 1 22,14.8V17.5A4.5,4.5 0 0 1 17.5,22H14.8A1.8,1.8 0 0 1 13,20.2V14.8A1.8,1.8 0 0 1 14.8,13Z" />
</vector>
