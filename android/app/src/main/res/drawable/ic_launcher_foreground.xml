<!-- Two tiles and a slider, lit from the side by the edge handle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M49.75,54 a26,26 0 1 0 52,0 a26,26 0 1 0 -52,0 z">
        <aapt:attr name="android:fillColor">
            <gradient android:centerX="75.75" android:centerY="54" android:gradientRadius="26" android:type="radial">
                <item android:color="#52FFFFFF" android:offset="0" />
                <item android:color="#1AFFFFFF" android:offset="0.55" />
                <item android:color="#00FFFFFF" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:pathData="M30.5,44 a8.5,8.5 0 1 0 17,0 a8.5,8.5 0 1 0 -17,0 z M36.5,55.5 h5 a6,6 0 0 1 6,6 v5 a6,6 0 0 1 -6,6 h-5 a6,6 0 0 1 -6,-6 v-5 a6,6 0 0 1 6,-6 z M50.5,49 h17 v17.5 a6,6 0 0 1 -6,6 h-5 a6,6 0 0 1 -6,-6 z">
        <aapt:attr name="android:fillColor">
            <gradient android:endX="68" android:endY="54" android:startX="30" android:startY="54" android:type="linear">
                <item android:color="#FF6A6A72" android:offset="0" />
                <item android:color="#FFEDEDEF" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="#40FFFFFF"
        android:pathData="M50.5,49 v-7.5 a6,6 0 0 1 6,-6 h5 a6,6 0 0 1 6,6 v7.5 z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M73.5,44.25 a2.25,2.25 0 0 1 4.5,0 v19.5 a2.25,2.25 0 0 1 -4.5,0 z" />
</vector>
