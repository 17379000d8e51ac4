<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.READ_CALENDAR" />
    <uses-permission android:name="android.permission.WRITE_CALENDAR" />
    <!-- Notifee declares this for scheduled notifications, which the app does not use. -->
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />

    <!-- The card, bank and wallet apps that a Korean checkout opens. -->
    <queries>
        <package android:name="com.hanaskcard.paycla" />
        <package android:name="com.hyundaicard.appcard" />
        <package android:name="com.kakao.talk" />
        <package android:name="com.kakaobank.channel" />
        <package android:name="com.kbcard.cxh.appcard" />
        <package android:name="com.kftc.bankpay.android" />
        <package android:name="com.lcacApp" />
        <package android:name="com.nhn.android.search" />
        <package android:name="com.nhnent.payapp" />
        <package android:name="com.samsung.android.spay" />
        <package android:name="com.shcard.smartpay" />
        <package android:name="com.wooricard.smartapp" />
        <package android:name="kr.co.citibank.citimobile" />
        <package android:name="kr.co.samsungcard.mpocket" />
        <package android:name="kvp.jjy.MispAndroid320" />
        <package android:name="net.ib.android.smcard" />
        <package android:name="nh.smart.nhallonepay" />
        <package android:name="viva.republica.toss" />
    </queries>

    <!-- The React Native Gradle plugin sets usesCleartextTraffic: false in release builds. -->
    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:dataExtractionRules="@xml/data_extraction_rules"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:theme="@style/AppTheme"
        android:usesCleartextTraffic="${usesCleartextTraffic}">
        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:screenOrientation="portrait"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>
            <!-- madang://apply/CODE, madang://invite/CODE, and a card app's return to madang:// -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="madang" />
            </intent-filter>
        </activity>
    </application>
</manifest>
