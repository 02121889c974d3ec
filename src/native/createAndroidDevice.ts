import type {Device} from '../device/Device';
import {androidApps} from './androidApps';
import {androidAppWindow} from './androidAppWindow';
import {androidAudio} from './androidAudio';
import {androidBattery} from './androidBattery';
import {androidBilling} from './androidBilling';
import {androidClock} from './androidClock';
import {androidConnectivity} from './androidConnectivity';
import {androidDisplay} from './androidDisplay';
import {androidDnd} from './androidDnd';
import {androidDocuments} from './androidDocuments';
import {androidForegroundApp} from './androidForegroundApp';
import {androidHaptics} from './androidHaptics';
import {androidHomeWidgets} from './androidHomeWidgets';
import {getAndroidInfo} from './androidInfo';
import {androidIntents} from './androidIntents';
import {createAndroidKeyValueStore} from './androidKeyValueStore';
import {androidMedia} from './androidMedia';
import {androidNotifications} from './androidNotifications';
import {androidOverlay} from './androidOverlay';
import {androidPermissions} from './androidPermissions';
import {androidQrCodes} from './androidQrCodes';
import {androidRecorder} from './androidRecorder';
import {androidScheduler} from './androidScheduler';
import {androidSharing} from './androidSharing';
import {androidSystemActions} from './androidSystemActions';
import {androidThemeImages} from './androidThemeImages';
import {androidTorch} from './androidTorch';
import {androidWallpaper} from './androidWallpaper';
import {Gradient} from './views/Gradient';

export function createAndroidDevice(): Device {
  return {
    info: getAndroidInfo(),
    keyValueStore: createAndroidKeyValueStore(),
    views: {Gradient},
    apps: androidApps,
    appWindow: androidAppWindow,
    audio: androidAudio,
    battery: androidBattery,
    billing: androidBilling,
    clock: androidClock,
    connectivity: androidConnectivity,
    display: androidDisplay,
    dnd: androidDnd,
    documents: androidDocuments,
    foregroundApp: androidForegroundApp,
    haptics: androidHaptics,
    homeWidgets: androidHomeWidgets,
    intents: androidIntents,
    media: androidMedia,
    notifications: androidNotifications,
    overlay: androidOverlay,
    permissions: androidPermissions,
    qrCodes: androidQrCodes,
    recorder: androidRecorder,
    scheduler: androidScheduler,
    sharing: androidSharing,
    systemActions: androidSystemActions,
    themeImages: androidThemeImages,
    torch: androidTorch,
    wallpaper: androidWallpaper,
  };
}
