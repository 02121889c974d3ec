import type {IconName} from './icon';
import type {TileSize} from './layout';
import type {PermissionKey} from './permission';
import type {SystemPage} from './systemPages';
import type {TileKey, TileKind} from './tileKeys';

export interface TileDefinition {
  kind: TileKind;
  label: string;
  /** Shown in place of `label` where that does not fit. */
  shortLabel?: string;
  icon: IconName;
  defaultSize: TileSize;
  /** Opened by a long press. */
  settingsPage?: SystemPage;
  /** Opened by a tap from `fromApiLevel` on, where Android forbids a direct change. */
  systemPanel?: {page: SystemPage; fromApiLevel: number};
  /** Needed to act directly. */
  permission?: PermissionKey;
  minApiLevel?: number;
}

const TOGGLE = {kind: 'toggle', defaultSize: '1x1'} as const;
const SLIDER = {kind: 'slider', defaultSize: '2x1'} as const;
const VOLUME_SLIDER = {...SLIDER, settingsPage: 'sound'} as const;
const SHORTCUT = {kind: 'shortcut', defaultSize: '1x1'} as const;
const SYSTEM_ACTION = {
  ...SHORTCUT,
  permission: 'accessibility',
  settingsPage: 'accessibility',
} as const;

export const TILE_CATALOG: Record<TileKey, TileDefinition> = {
  wifi: {
    ...TOGGLE,
    label: 'Wi-Fi',
    icon: 'wifi',
    settingsPage: 'wifi',
    systemPanel: {page: 'wifiPanel', fromApiLevel: 29},
  },
  mobile_data: {
    ...TOGGLE,
    label: 'Mobile data',
    shortLabel: 'Data',
    icon: 'signal',
    settingsPage: 'mobileData',
    systemPanel: {page: 'mobileDataPanel', fromApiLevel: 0},
  },
  bluetooth: {
    ...TOGGLE,
    label: 'Bluetooth',
    icon: 'bluetooth',
    settingsPage: 'bluetooth',
    systemPanel: {page: 'bluetooth', fromApiLevel: 33},
    permission: 'bluetooth',
  },
  nfc: {
    ...TOGGLE,
    label: 'NFC',
    icon: 'nfc',
    settingsPage: 'nfc',
    systemPanel: {page: 'nfcPanel', fromApiLevel: 0},
  },
  location: {
    ...TOGGLE,
    label: 'Location',
    icon: 'map-pin',
    settingsPage: 'location',
    systemPanel: {page: 'location', fromApiLevel: 0},
  },
  hotspot: {
    ...TOGGLE,
    label: 'Hotspot',
    icon: 'radio-tower',
    settingsPage: 'hotspot',
    systemPanel: {page: 'hotspot', fromApiLevel: 0},
  },
  ring_mode: {...TOGGLE, label: 'Sound', icon: 'bell', settingsPage: 'sound'},
  dnd: {
    ...TOGGLE,
    label: 'Do Not Disturb',
    shortLabel: 'DND',
    icon: 'moon',
    settingsPage: 'dnd',
    permission: 'dndAccess',
  },
  rotation: {
    ...TOGGLE,
    label: 'Auto-rotate',
    shortLabel: 'Rotate',
    icon: 'rotate-cw',
    settingsPage: 'rotation',
    permission: 'writeSettings',
  },
  // Android has no flashlight page.
  flashlight: {...TOGGLE, label: 'Flashlight', icon: 'flashlight', settingsPage: 'main'},

  brightness: {
    ...SLIDER,
    label: 'Brightness',
    icon: 'sun',
    settingsPage: 'display',
    permission: 'writeSettings',
  },
  volume_media: {...VOLUME_SLIDER, label: 'Media volume', shortLabel: 'Media', icon: 'volume-2'},
  volume_ring: {...VOLUME_SLIDER, label: 'Ring volume', shortLabel: 'Ring', icon: 'bell'},
  volume_alarm: {...VOLUME_SLIDER, label: 'Alarm volume', shortLabel: 'Alarm', icon: 'alarm-clock'},
  volume_notification: {
    ...VOLUME_SLIDER,
    label: 'Notification volume',
    shortLabel: 'Alerts',
    icon: 'message-square',
  },

  screenshot: {
    ...SYSTEM_ACTION,
    kind: 'screenshot',
    label: 'Screenshot',
    icon: 'scan',
    minApiLevel: 28,
  },
  lock_screen: {
    ...SYSTEM_ACTION,
    label: 'Lock screen',
    shortLabel: 'Lock',
    icon: 'lock',
    minApiLevel: 28,
  },
  power_menu: {...SYSTEM_ACTION, label: 'Power menu', shortLabel: 'Power', icon: 'power'},
  recorder: {
    kind: 'recorder',
    defaultSize: '1x1',
    label: 'Screen recorder',
    shortLabel: 'Record',
    icon: 'circle-dot',
    settingsPage: 'storage',
  },

  camera: {...SHORTCUT, label: 'Camera', icon: 'camera'},
  calculator: {...SHORTCUT, label: 'Calculator', icon: 'calculator'},
  alarm: {...SHORTCUT, label: 'Alarm', icon: 'alarm-clock'},
  timer: {...SHORTCUT, label: 'Timer', icon: 'timer'},
  notes: {...SHORTCUT, label: 'Notes', icon: 'sticky-note'},
  qr_scanner: {...SHORTCUT, label: 'QR scanner', shortLabel: 'Scan', icon: 'qr-code'},
  app: {kind: 'app', defaultSize: '1x1', label: 'App', icon: 'grid'},

  music: {
    kind: 'music',
    defaultSize: '2x2',
    label: 'Music',
    icon: 'music',
    settingsPage: 'sound',
    permission: 'notificationAccess',
  },
  clock: {
    kind: 'widget',
    defaultSize: '2x1',
    label: 'Clock',
    icon: 'clock',
    settingsPage: 'dateAndTime',
  },
  calendar: {
    kind: 'widget',
    defaultSize: '2x2',
    label: 'Calendar',
    icon: 'calendar',
    settingsPage: 'dateAndTime',
  },
  battery: {
    kind: 'widget',
    defaultSize: '2x1',
    label: 'Battery',
    icon: 'battery',
    settingsPage: 'battery',
  },
};
