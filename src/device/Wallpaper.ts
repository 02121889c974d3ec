import type {Observable} from './Observable';

export interface WallpaperState {
  /** One to three `#RRGGBB` colors, the primary one first; null when Android reports none. */
  colors: readonly string[] | null;
}

export type Wallpaper = Observable<WallpaperState>;
