import type {Apps} from './Apps';
import type {AppWindow} from './AppWindow';
import type {Audio} from './Audio';
import type {Battery} from './Battery';
import type {Billing} from './Billing';
import type {Clock} from './Clock';
import type {Connectivity} from './Connectivity';
import type {Display} from './Display';
import type {Dnd} from './Dnd';
import type {Documents} from './Documents';
import type {ForegroundApp} from './ForegroundApp';
import type {Haptics} from './Haptics';
import type {HomeWidgets} from './HomeWidgets';
import type {Intents} from './Intents';
import type {KeyValueStore} from './KeyValueStore';
import type {Media} from './Media';
import type {Notifications} from './Notifications';
import type {Overlay} from './Overlay';
import type {Permissions} from './Permissions';
import type {QrCodes} from './QrCodes';
import type {Recorder} from './Recorder';
import type {Scheduler} from './Scheduler';
import type {Sharing} from './Sharing';
import type {SystemActions} from './SystemActions';
import type {ThemeImages} from './ThemeImages';
import type {Torch} from './Torch';
import type {NativeViews} from './views';
import type {Wallpaper} from './Wallpaper';

export interface DeviceInfo {
  apiLevel: number;
  manufacturer: string;
  brand: string;
  appVersion: string;
}

/**
 * Each module is a plain object of functions. Those named `subscribe…` are synchronous; every other
 * returns a promise that rejects with a `DeviceError`. A setter resolves with the state read back
 * from the phone, because Android ignores some writes silently.
 */
export interface DeviceModules {
  apps: Apps;
  appWindow: AppWindow;
  audio: Audio;
  battery: Battery;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  display: Display;
  dnd: Dnd;
  documents: Documents;
  foregroundApp: ForegroundApp;
  haptics: Haptics;
  homeWidgets: HomeWidgets;
  intents: Intents;
  media: Media;
  notifications: Notifications;
  overlay: Overlay;
  permissions: Permissions;
  qrCodes: QrCodes;
  recorder: Recorder;
  scheduler: Scheduler;
  sharing: Sharing;
  systemActions: SystemActions;
  themeImages: ThemeImages;
  torch: Torch;
  wallpaper: Wallpaper;
}

export interface Device extends DeviceModules {
  info: DeviceInfo;
  keyValueStore: KeyValueStore;
  views: NativeViews;
}
