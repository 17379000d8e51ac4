<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M42.765,33H48.624A3.906,3.906 0 0 1 52.53,36.906V48.624A3.906,3.906 0 0 1 48.624,52.53H36.906A3.906,3.906 0 0 1 33,48.624V42.765A9.765,9.765 0 0 1 42.765,33Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M59.376,33H65.235A9.765,9.765 0 0 1 75,42.765V48.624A3.906,3.906 0 0 1 71.094,52.53H59.376A3.906,3.906 0 0 1 55.47,48.624V36.906A3.906,3.906 0 0 1 59.376,33Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M36.906,55.47H48.624A3.906,3.906 0 0 1 52.53,59.376V71.094A3.906,3.906 0 0 1 48.624,75H42.765A9.765,9.765 0 0 1 33,65.235V59.376A3.906,3.906 0 0 1 36.906,55.47Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M59.376,55.47H71.094A3.906,3.906 0 0 1 75,59.376V65.235A9.765,9.765 0 0 1 65.235,75H59.376A3.906,3.906 0 0 1 55.47,71.094V59.376A3.906,3.906 0 0 1 59.376,55.47Z" />
</vector>
