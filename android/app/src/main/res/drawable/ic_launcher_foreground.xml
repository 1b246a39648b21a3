<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">

    <!-- src/assets/images/logo.svg, centred in the 66 dp safe zone of an adaptive icon. -->
    <group android:scaleX="0.85" android:scaleY="0.85" android:translateX="33.6" android:translateY="33.6">
        <path
            android:fillColor="#F2522E"
            android:pathData="M6,2 h5 a4,4 0 0 1 4,4 v36 a4,4 0 0 1 -4,4 h-5 a4,4 0 0 1 -4,-4 v-36 a4,4 0 0 1 4,-4 z" />
        <path
            android:fillColor="#FA8A4B"
            android:pathData="M21.5,2 h20.5 a4,4 0 0 1 4,4 v5 a4,4 0 0 1 -4,4 h-20.5 a4,4 0 0 1 -4,-4 v-5 a4,4 0 0 1 4,-4 z" />
        <path
            android:fillColor="#FDB86E"
            android:pathData="M21.5,17.5 h8 a4,4 0 0 1 4,4 v5 a4,4 0 0 1 -4,4 h-8 a4,4 0 0 1 -4,-4 v-5 a4,4 0 0 1 4,-4 z" />
        <path
            android:fillColor="#F2522E"
            android:pathData="M34,40 a6,6 0 0 1 12,0 a6,6 0 0 1 -12,0 z" />
    </group>
</vector>
