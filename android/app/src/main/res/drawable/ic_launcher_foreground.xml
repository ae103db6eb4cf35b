<?xml version="1.0" encoding="utf-8"?>
<!-- The flower of assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.55"
        android:scaleY="0.55"
        android:translateX="54"
        android:translateY="54">
        <group android:rotation="0">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0 C-15,-10 -22,-29 -12,-42 C-5,-51 11,-50 17,-38 C23,-25 13,-9 0,0 Z" />
        </group>
        <group android:rotation="72">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0 C-15,-10 -22,-29 -12,-42 C-5,-51 11,-50 17,-38 C23,-25 13,-9 0,0 Z" />
        </group>
        <group android:rotation="144">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0 C-15,-10 -22,-29 -12,-42 C-5,-51 11,-50 17,-38 C23,-25 13,-9 0,0 Z" />
        </group>
        <group android:rotation="216">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0 C-15,-10 -22,-29 -12,-42 C-5,-51 11,-50 17,-38 C23,-25 13,-9 0,0 Z" />
        </group>
        <group android:rotation="288">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0 C-15,-10 -22,-29 -12,-42 C-5,-51 11,-50 17,-38 C23,-25 13,-9 0,0 Z" />
        </group>
        <group android:rotation="0">
            <path android:fillColor="#FFD84D" android:pathData="M0,0 C-7.5,-5 -11,-14.5 -6,-21 C-2.5,-25.5 5.5,-25 8.5,-19 C11.5,-12.5 6.5,-4.5 0,0 Z" />
        </group>
        <group android:rotation="72">
            <path android:fillColor="#FFD84D" android:pathData="M0,0 C-7.5,-5 -11,-14.5 -6,-21 C-2.5,-25.5 5.5,-25 8.5,-19 C11.5,-12.5 6.5,-4.5 0,0 Z" />
        </group>
        <group android:rotation="144">
            <path android:fillColor="#FFD84D" android:pathData="M0,0 C-7.5,-5 -11,-14.5 -6,-21 C-2.5,-25.5 5.5,-25 8.5,-19 C11.5,-12.5 6.5,-4.5 0,0 Z" />
        </group>
        <group android:rotation="216">
            <path android:fillColor="#FFD84D" android:pathData="M0,0 C-7.5,-5 -11,-14.5 -6,-21 C-2.5,-25.5 5.5,-25 8.5,-19 C11.5,-12.5 6.5,-4.5 0,0 Z" />
        </group>
        <group android:rotation="288">
            <path android:fillColor="#FFD84D" android:pathData="M0,0 C-7.5,-5 -11,-14.5 -6,-21 C-2.5,-25.5 5.5,-25 8.5,-19 C11.5,-12.5 6.5,-4.5 0,0 Z" />
        </group>
    </group>
</vector>
