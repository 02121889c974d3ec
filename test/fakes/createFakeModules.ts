import type {DeviceModules} from '../../src/device/Device';
import {createFakeApps} from './modules/apps';
import {createFakeAppWindow} from './modules/appWindow';
import {createFakeAudio} from './modules/audio';
import {createFakeBattery} from './modules/battery';
import {createFakeBilling} from './modules/billing';
import {createFakeClock} from './modules/clock';
import {createFakeConnectivity} from './modules/connectivity';
import {createFakeDisplay} from './modules/display';
import {createFakeDnd} from './modules/dnd';
import {createFakeDocuments} from './modules/documents';
import {createFakeForegroundApp} from './modules/foregroundApp';
import {createFakeHaptics} from './modules/haptics';
import {createFakeHomeWidgets} from './modules/homeWidgets';
import {createFakeIntents} from './modules/intents';
import {createFakeMedia} from './modules/media';
import {createFakeNotifications} from './modules/notifications';
import {createFakeOverlay} from './modules/overlay';
import {createFakePermissions} from './modules/permissions';
import {createFakeQrCodes} from './modules/qrCodes';
import {createFakeRecorder} from './modules/recorder';
import {createFakeScheduler} from './modules/scheduler';
import {createFakeSharing} from './modules/sharing';
import {createFakeSystemActions} from './modules/systemActions';
import {createFakeThemeImages} from './modules/themeImages';
import {createFakeTorch} from './modules/torch';
import {createFakeWallpaper} from './modules/wallpaper';
import type {PanelWindow} from './system/createPanelWindow';
import type {System} from './system/createSystem';

export function createFakeModules(system: System, panel: PanelWindow) {
  const isUiVisible = () => system.screen.isOwnAppResumed() || panel.getPhase() !== 'closed';

  const apps = createFakeApps(system);
  const appWindow = createFakeAppWindow(system);
  const clock = createFakeClock(system, isUiVisible);
  const dnd = createFakeDnd(system);
  const qrCodes = createFakeQrCodes(system);

  /** What the Quick Settings tile, the widget and the notification do. */
  function openPanelFromSystem() {
    if (system.grants.isGranted('overlay')) {
      panel.open();
    } else {
      appWindow.controls.open('permission:overlay');
    }
  }

  return {
    apps,
    appWindow,
    audio: createFakeAudio(system, dnd),
    battery: createFakeBattery(system, isUiVisible),
    billing: createFakeBilling(system),
    clock,
    connectivity: createFakeConnectivity(system),
    display: createFakeDisplay(system),
    dnd,
    documents: createFakeDocuments(system),
    foregroundApp: createFakeForegroundApp(system),
    haptics: createFakeHaptics(),
    homeWidgets: createFakeHomeWidgets(system, appWindow, openPanelFromSystem),
    intents: createFakeIntents(system, apps),
    media: createFakeMedia(system),
    notifications: createFakeNotifications(system, appWindow, openPanelFromSystem),
    overlay: createFakeOverlay(system, panel),
    permissions: createFakePermissions(system),
    qrCodes,
    recorder: createFakeRecorder(system, panel),
    scheduler: createFakeScheduler(system, clock),
    sharing: createFakeSharing(system),
    systemActions: createFakeSystemActions(system, panel),
    themeImages: createFakeThemeImages(system),
    torch: createFakeTorch(system, qrCodes.controls.isCameraActive),
    wallpaper: createFakeWallpaper(system),
  } satisfies {[Name in keyof DeviceModules]: {module: DeviceModules[Name]}};
}

type FakeModules = ReturnType<typeof createFakeModules>;

/** Collects the `module` or the `controls` of every fake under the module's name. */
export function selectParts<Part extends 'module' | 'controls'>(fakes: FakeModules, part: Part) {
  const entries = Object.entries(fakes).map(([name, fake]) => [name, fake[part]]);
  return Object.fromEntries(entries) as {[Name in keyof FakeModules]: FakeModules[Name][Part]};
}
