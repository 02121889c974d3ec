import type {Wallpaper, WallpaperState} from '../../../src/device/Wallpaper';
import type {System} from '../system/createSystem';

export function createFakeWallpaper({apiLevel, createObservable, createSavedRecord}: System) {
  const wallpaper = createSavedRecord<WallpaperState>('wallpaper', {
    colors: ['#3B5BDB', '#9C6ADE', '#F2A07B'],
  });

  const module: Wallpaper = createObservable(() => ({
    colors: apiLevel >= 27 ? wallpaper.colors : null,
  }));

  const controls = {
    /** What the launcher shows, also where Android does not report it. */
    getColors: () => wallpaper.colors,
    /** Null stands for a live wallpaper that reports no colors. */
    setColors(colors: WallpaperState['colors']) {
      wallpaper.colors = colors;
    },
  };

  return {module, controls};
}
