<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFD27A" android:pathData="M41.4,30H48.24A4.56,4.56 0 0 1 52.8,34.56V48.24A4.56,4.56 0 0 1 48.24,52.8H34.56A4.56,4.56 0 0 1 30,48.24V41.4A11.4,11.4 0 0 1 41.4,30Z" />
    <group android:name="piano" android:translateX="35.472" android:translateY="35.472" android:scaleX="0.494" android:scaleY="0.494">
        <path android:fillColor="#25125F" android:pathData="M20 2H4C2.9 2 2 2.9 2 4V20C2 21.11 2.9 22 4 22H20C21.11 22 22 21.11 22 20V4C22 2.9 21.11 2 20 2M14.74 14H15V20H9V14H9.31C9.86 14 10.3 13.56 10.3 13V4H13.75V13C13.75 13.56 14.19 14 14.74 14M4 4H6.8V13C6.8 13.56 7.24 14 7.79 14H8V20H4V4M20 20H16V14H16.26C16.81 14 17.25 13.56 17.25 13V4H20V20Z" />
    </group>
    <path android:fillColor="#FFB3BE" android:pathData="M59.76,30H66.6A11.4,11.4 0 0 1 78,41.4V48.24A4.56,4.56 0 0 1 73.44,52.8H59.76A4.56,4.56 0 0 1 55.2,48.24V34.56A4.56,4.56 0 0 1 59.76,30Z" />
    <group android:name="palette-outline" android:translateX="60.672" android:translateY="35.472" android:scaleX="0.494" android:scaleY="0.494">
        <path android:fillColor="#25125F" android:pathData="M12,22A10,10 0 0,1 2,12A10,10 0 0,1 12,2C17.5,2 22,6 22,11A6,6 0 0,1 16,17H14.2C13.9,17 13.7,17.2 13.7,17.5C13.7,17.6 13.8,17.7 13.8,17.8C14.2,18.3 14.4,18.9 14.4,19.5C14.5,20.9 13.4,22 12,22M12,4A8,8 0 0,0 4,12A8,8 0 0,0 12,20C12.3,20 12.5,19.8 12.5,19.5C12.5,19.3 12.4,19.2 12.4,19.1C12,18.6 11.8,18.1 11.8,17.5C11.8,16.1 12.9,15 14.3,15H16A4,4 0 0,0 20,11C20,7.1 16.4,4 12,4M6.5,10C7.3,10 8,10.7 8,11.5C8,12.3 7.3,13 6.5,13C5.7,13 5,12.3 5,11.5C5,10.7 5.7,10 6.5,10M9.5,6C10.3,6 11,6.7 11,7.5C11,8.3 10.3,9 9.5,9C8.7,9 8,8.3 8,7.5C8,6.7 8.7,6 9.5,6M14.5,6C15.3,6 16,6.7 16,7.5C16,8.3 15.3,9 14.5,9C13.7,9 13,8.3 13,7.5C13,6.7 13.7,6 14.5,6M17.5,10C18.3,10 19,10.7 19,11.5C19,12.3 18.3,13 17.5,13C16.7,13 16,12.3 16,11.5C16,10.7 16.7,10 17.5,10Z" />
    </group>
    <path android:fillColor="#A5E9C6" android:pathData="M34.56,55.2H48.24A4.56,4.56 0 0 1 52.8,59.76V73.44A4.56,4.56 0 0 1 48.24,78H41.4A11.4,11.4 0 0 1 30,66.6V59.76A4.56,4.56 0 0 1 34.56,55.2Z" />
    <group android:name="karate" android:translateX="35.472" android:translateY="60.672" android:scaleX="0.494" android:scaleY="0.494">
        <path android:fillColor="#25125F" android:pathData="M19.8 2L11.6 8.7L10.39 7.66L14 5.58L9.41 1L8 2.41L10.74 5.15L5 8.46L3.81 12.75L6.27 17L8 16L5.97 12.5L6.32 11.18L9.5 13L10 22H12L12.5 12L21 3.4L19.8 2M5 3C6.11 3 7 3.9 7 5S6.11 7 5 7 3 6.11 3 5 3.9 3 5 3Z" />
    </group>
    <path android:fillColor="#B3D4FF" android:pathData="M59.76,55.2H73.44A4.56,4.56 0 0 1 78,59.76V66.6A11.4,11.4 0 0 1 66.6,78H59.76A4.56,4.56 0 0 1 55.2,73.44V59.76A4.56,4.56 0 0 1 59.76,55.2Z" />
    <group android:name="swim" android:translateX="60.672" android:translateY="60.672" android:scaleX="0.494" android:scaleY="0.494">
        <path android:fillColor="#25125F" android:pathData="M2,18C4.22,17 6.44,16 8.67,16C10.89,16 13.11,18 15.33,18C17.56,18 19.78,16 22,16V19C19.78,19 17.56,21 15.33,21C13.11,21 10.89,19 8.67,19C6.44,19 4.22,20 2,21V18M8.67,13C7.89,13 7.12,13.12 6.35,13.32L11.27,9.88L10.23,8.64C10.09,8.47 10,8.24 10,8C10,7.66 10.17,7.35 10.44,7.17L16.16,3.17L17.31,4.8L12.47,8.19L17.7,14.42C16.91,14.75 16.12,15 15.33,15C13.11,15 10.89,13 8.67,13M18,7A2,2 0 0,1 20,9A2,2 0 0,1 18,11A2,2 0 0,1 16,9A2,2 0 0,1 18,7Z" />
    </group>
</vector>
