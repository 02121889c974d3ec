export type HapticEffect = 'toggle' | 'longPress' | 'tick' | 'dragStart' | 'drop';

export interface Haptics {
  /** Follows the system's touch feedback setting. */
  perform(effect: HapticEffect): Promise<void>;
}
