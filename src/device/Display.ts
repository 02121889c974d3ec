import type {Observable} from './Observable';

export interface DisplayState {
  /** The raw system setting, from 1 to `maxBrightness`. */
  brightness: number;
  maxBrightness: number;
  isAdaptive: boolean;
  isAutoRotate: boolean;
}

/** Every write fails with `permission` without the write-settings grant. */
export interface Display extends Observable<DisplayState> {
  setBrightness(brightness: number): Promise<DisplayState>;
  setAdaptive(isAdaptive: boolean): Promise<DisplayState>;
  /** Turning it off locks the current rotation. */
  setAutoRotate(isAutoRotate: boolean): Promise<DisplayState>;
}
