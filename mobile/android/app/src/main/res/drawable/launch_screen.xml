<!-- Visible until React draws. 288dp is the icon size of the system splash screen that precedes it. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/mark" android:gravity="center" android:width="288dp" android:height="288dp" />
</layer-list>
