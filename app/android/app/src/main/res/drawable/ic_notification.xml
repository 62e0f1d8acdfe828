<!-- Written by scripts/draw-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path android:pathData="M48,60 C41.5,55.5 35,50.5 35,43.6 C35,39.3 38.2,36.4 41.9,36.4 C44.5,36.4 46.7,37.8 48,40 C49.3,37.8 51.5,36.4 54.1,36.4 C57.8,36.4 61,39.3 61,43.6 C61,50.5 54.5,55.5 48,60 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M69.5,42 C76.5,57 65,77 41,71.5" android:strokeColor="#FFFFFF" android:strokeWidth="6.5" android:strokeLineCap="round" />
    </group>
</vector>
