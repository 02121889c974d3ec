import type {FeatherIconName} from '@react-native-vector-icons/feather/static';

/** Glyphs that Feather lacks. They come from Lucide, its fork on the same grid. */
export type LucideIconName =
  | 'accessibility'
  | 'alarm-clock'
  | 'calculator'
  | 'car'
  | 'circle-dot'
  | 'dumbbell'
  | 'flashlight'
  | 'gamepad'
  | 'grip-vertical'
  | 'nfc'
  | 'plane'
  | 'qr-code'
  | 'radio-tower'
  | 'scan'
  | 'signal'
  | 'sparkles'
  | 'sticky-note'
  | 'timer'
  | 'undo'
  | 'vibrate';

export type IconName = FeatherIconName | LucideIconName;
