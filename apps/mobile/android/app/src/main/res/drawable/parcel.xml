<!-- The shapes of apps/mobile/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M54,29 L75,40.5 L54,52 L33,40.5 Z" />
    <path
        android:fillColor="#FFC94D"
        android:fillType="evenOdd"
        android:pathData="M46.5,33.1 L67.5,44.6 L61.5,47.9 L40.5,36.4 Z" />
    <path
        android:fillColor="#FFD9D4"
        android:fillType="evenOdd"
        android:pathData="M32,42.4 L52.9,53.9 L52.9,79 L32,67.5 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M76,42.4 L76,67.5 L55.1,79 L55.1,53.9 Z M59,62 L59,66.8 L65.5,63.2 L65.5,67.6 L73,56.6 L65.5,54 L65.5,58.4 Z" />
</vector>
