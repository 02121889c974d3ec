import type {Device} from '../device/Device';
import {combineUnsubscribes} from './combineUnsubscribes';
import {startDeviceSync} from './deviceSync';
import {startGameHiding} from './handle/gameHiding';
import {startWidgetSync} from './homeWidgets/widgetSync';
import {startPanelServiceSync} from './panelService';
import {startProVerification} from './pro/proPurchase';
import {startRecorderSync} from './recorder/recorderSync';
import {startAutomationSync} from './profiles/syncAutomation';
import {startDndTracking} from './ringerAndDnd';
import {createRuntime, type Runtime} from './runtime';
import {startThemeImageCleanup} from './themes/themeImages';

const BACKGROUND_SERVICES = [
  startDeviceSync,
  startPanelServiceSync,
  startGameHiding,
  startProVerification,
  startDndTracking,
  startWidgetSync,
  startRecorderSync,
  startAutomationSync,
  startThemeImageCleanup,
];

/** Loads the stored data and starts everything that runs whichever root is showing. */
export function startRuntime(device: Device): Runtime & {stop(): void} {
  const runtime = createRuntime(device);
  const unsubscribes = BACKGROUND_SERVICES.map(startService => startService(runtime));
  return Object.assign(runtime, {stop: combineUnsubscribes(unsubscribes)});
}
