import type {FeatherIconName} from '@react-native-vector-icons/feather/static';

/** Glyphs that Feather lacks. They come from Lucide, its fork on the same grid. */
export type LucideIconName =
  | 'accessibility'
  | 'alarm-clock'
  | 'battery-warning'
  | 'calculator'
  | 'car'
  | 'circle-dot'
  | 'dumbbell'
  | 'flashlight'
  | 'flashlight-off'
  | 'gamepad'
  | 'grip-vertical'
  | 'nfc'
  | 'palette'
  | 'plane'
  | 'qr-code'
  | 'radio-tower'
  | 'scan'
  | 'shield-check'
  | 'signal'
  | 'sparkles'
  | 'sticky-note'
  | 'sun-dim'
  | 'timer'
  | 'undo'
  | 'vibrate';

export type IconName = FeatherIconName | LucideIconName;
