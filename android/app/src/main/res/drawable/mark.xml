<!-- Written by scripts/drawIcons.ts from src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path android:fillColor="#FFD700" android:pathData="M48 15A11 11 0 0 1 48 37A11 11 0 0 1 48 15Z" />
        <path android:fillColor="#F6B432" android:pathData="M16 37C27 35 37 37 44 43L35 77C29 73 23 72 16 73ZM80 37C69 35 59 37 52 43L61 77C67 73 73 72 80 73Z" />
        <path android:fillColor="#FFD700" android:pathData="M47 48H49L49.4 54H46.6ZM46.4 58H49.6L50 66H46ZM45.8 70H50.2L50.8 81H45.2Z" />
    </group>
</vector>
