<!-- Generated from assets/brand/mark.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="#FFFFFF" android:pathData="M40 19H70V24C65 24 62 25 62 30V48C62 60 55 66 44 66C35 66 28 61 28 53.5A7 7 0 1 1 39.5 58.5C40 60 41.5 61 43 61C46.5 61 48 58 48 52V30C48 25 45 24 40 24Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M29 71H55A3 3 0 0 1 55 77H29A3 3 0 0 1 29 71Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M66.5 69.5A4.5 4.5 0 0 1 66.5 78.5A4.5 4.5 0 0 1 66.5 69.5Z" />
    </group>
</vector>
