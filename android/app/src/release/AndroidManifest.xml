<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The release app makes no network request; purchases go through the Play Store app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
