const RADIO_KEYS = ['wifi', 'mobile_data', 'bluetooth', 'nfc', 'location', 'hotspot'] as const;
export type RadioKey = (typeof RADIO_KEYS)[number];

export const TOGGLE_KEYS = [...RADIO_KEYS, 'ring_mode', 'dnd', 'rotation', 'flashlight'] as const;
export type ToggleKey = (typeof TOGGLE_KEYS)[number];

export const SLIDER_KEYS = [
  'brightness',
  'volume_media',
  'volume_ring',
  'volume_alarm',
  'volume_notification',
] as const;
export type SliderKey = (typeof SLIDER_KEYS)[number];

export const SYSTEM_ACTION_KEYS = ['screenshot', 'lock_screen', 'power_menu'] as const;
export type SystemActionKey = (typeof SYSTEM_ACTION_KEYS)[number];

/** Shortcuts that another app handles. The user picks that app where the phone has no default. */
export const SHORTCUT_KEYS = ['camera', 'calculator', 'alarm', 'timer', 'notes'] as const;
export type ShortcutKey = (typeof SHORTCUT_KEYS)[number];

const WIDGET_KEYS = ['clock', 'calendar', 'battery'] as const;
export type WidgetKey = (typeof WIDGET_KEYS)[number];

export const TILE_KEYS = [
  ...TOGGLE_KEYS,
  ...SLIDER_KEYS,
  ...SYSTEM_ACTION_KEYS,
  ...SHORTCUT_KEYS,
  ...WIDGET_KEYS,
  'music',
  'recorder',
  'qr_scanner',
  'app',
] as const;
export type TileKey = (typeof TILE_KEYS)[number];

export const TILE_KINDS = [
  'toggle',
  'slider',
  'widget',
  'shortcut',
  'app',
  'music',
  'recorder',
  'screenshot',
] as const;
export type TileKind = (typeof TILE_KINDS)[number];

export function isKeyOf<Key extends TileKey>(keys: readonly Key[], key: TileKey): key is Key {
  return keys.some(candidate => candidate === key);
}
