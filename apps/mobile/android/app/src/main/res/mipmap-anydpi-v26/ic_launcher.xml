<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/parcel" />
    <monochrome android:drawable="@drawable/parcel" />
</adaptive-icon>
