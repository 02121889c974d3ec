import type {Wallpaper} from '../device/Wallpaper';
import {createNativeObservable} from './createNativeObservable';
import NativeWallpaper from './specs/NativeWallpaper';

export const androidWallpaper: Wallpaper = createNativeObservable(NativeWallpaper);
