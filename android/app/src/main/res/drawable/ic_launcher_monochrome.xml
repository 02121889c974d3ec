<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M30.5,44 a8.5,8.5 0 1 0 17,0 a8.5,8.5 0 1 0 -17,0 z M36.5,55.5 h5 a6,6 0 0 1 6,6 v5 a6,6 0 0 1 -6,6 h-5 a6,6 0 0 1 -6,-6 v-5 a6,6 0 0 1 6,-6 z M50.5,49 h17 v17.5 a6,6 0 0 1 -6,6 h-5 a6,6 0 0 1 -6,-6 z M73.5,44.25 a2.25,2.25 0 0 1 4.5,0 v19.5 a2.25,2.25 0 0 1 -4.5,0 z" />
    <path
        android:fillColor="#66FFFFFF"
        android:pathData="M50.5,49 v-7.5 a6,6 0 0 1 6,-6 h5 a6,6 0 0 1 6,6 v7.5 z" />
</vector>
