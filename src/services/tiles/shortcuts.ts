import {getErrorCode} from '../../device/DeviceError';
import {APP_INFO_INTENT} from '../../domain/permissionPages';
import {SHORTCUT_INTENTS} from '../../domain/shortcutIntents';
import type {ShortcutKey} from '../../domain/tileKeys';
import {leavePanel, openActivity, openApp} from '../leavePanel';
import type {Notice} from '../notice';
import type {Runtime} from '../runtime';
import {reportTileFailure} from './runTileAction';

/** Resolves with false when no installed app handles `activityStart`. */
async function isHandled(activityStart: Promise<void>): Promise<boolean> {
  try {
    await activityStart;
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'unsupported') {
      return false;
    }
    throw error;
  }
}

/** Starts the app that the user chose for `key`, or else the phone's default. */
export function startShortcut({device, dataStore}: Runtime, key: ShortcutKey): Promise<void> {
  const packageName = dataStore.getState().settings.shortcutApps[key];
  return packageName === undefined
    ? device.intents.startActivity(SHORTCUT_INTENTS[key])
    : device.apps.launchApp(packageName);
}

/** A null `packageName` returns the shortcut to the phone's default. */
export function setShortcutApp({dataStore}: Runtime, key: ShortcutKey, packageName: string | null) {
  const shortcutApps = {...dataStore.getState().settings.shortcutApps};
  if (packageName === null) {
    delete shortcutApps[key];
  } else {
    shortcutApps[key] = packageName;
  }
  dataStore.updateSettings({shortcutApps});
}

export function openShortcutPicker(runtime: Runtime, key: ShortcutKey): Promise<void> {
  return openApp(runtime, `shortcut:${key}`);
}

export function pressShortcut(runtime: Runtime, key: ShortcutKey): Promise<Notice | void> {
  return reportTileFailure(runtime, key, async () => {
    if (!(await isHandled(leavePanel(runtime, startShortcut(runtime, key))))) {
      await openShortcutPicker(runtime, key);
    }
  });
}

function describeMissingApp(runtime: Runtime): Notice {
  return {
    message: 'This app is no longer installed. You can remove its tile.',
    action: {label: 'Edit', run: () => openApp(runtime, 'layout')},
  };
}

export async function pressAppTile(runtime: Runtime, packageName: string): Promise<Notice | void> {
  if (!(await isHandled(leavePanel(runtime, runtime.device.apps.launchApp(packageName))))) {
    return describeMissingApp(runtime);
  }
}

export async function openAppInfo(runtime: Runtime, packageName: string): Promise<Notice | void> {
  if ((await runtime.device.apps.findApp(packageName)) === null) {
    return describeMissingApp(runtime);
  }
  return openActivity(runtime, [{...APP_INFO_INTENT, data: `package:${packageName}`}]);
}
