import {APPLICATION_ID, type IntentRequest} from './intent';
import type {PermissionKey} from './permission';
import {SYSTEM_PAGES} from './systemPages';

const PACKAGE_URI = `package:${APPLICATION_ID}`;

export const APP_INFO_INTENT: IntentRequest = {
  action: 'android.settings.APPLICATION_DETAILS_SETTINGS',
  data: PACKAGE_URI,
};

/** The app's own entry on the page, then the page's list of all apps, then App info. */
function createPerAppIntents(action: string): IntentRequest[] {
  return [{action, data: PACKAGE_URI}, {action}, APP_INFO_INTENT];
}

/**
 * The pages on which each permission is granted, best first. App info is a fallback only where it
 * leads to the switch. A runtime permission needs its page once Android no longer shows the dialog.
 */
export const PERMISSION_PAGES: Record<PermissionKey, readonly IntentRequest[]> = {
  overlay: createPerAppIntents('android.settings.action.MANAGE_OVERLAY_PERMISSION'),
  // Play rejects most apps that use the one-tap REQUEST_IGNORE_BATTERY_OPTIMIZATIONS dialog.
  batteryExemption: [
    {action: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'},
    APP_INFO_INTENT,
  ],
  writeSettings: createPerAppIntents('android.settings.action.MANAGE_WRITE_SETTINGS'),
  dndAccess: [{action: 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS'}],
  notifications: [
    {
      action: 'android.settings.APP_NOTIFICATION_SETTINGS',
      extras: {'android.provider.extra.APP_PACKAGE': APPLICATION_ID},
    },
    APP_INFO_INTENT,
  ],
  notificationAccess: [{action: 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS'}],
  accessibility: SYSTEM_PAGES.accessibility,
  exactAlarms: createPerAppIntents('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  usageAccess: [{action: 'android.settings.USAGE_ACCESS_SETTINGS'}],
  microphone: [APP_INFO_INTENT],
  camera: [APP_INFO_INTENT],
  bluetooth: [APP_INFO_INTENT],
  storage: [APP_INFO_INTENT],
};

const RESTRICTED_FROM_API_LEVEL: Partial<Record<PermissionKey, number>> = {
  notificationAccess: 33,
  accessibility: 33,
  overlay: 35,
  usageAccess: 35,
};

/** Whether Android disables the switch for a sideloaded app. No API tells that it has done so. */
export function canBeRestricted(key: PermissionKey, apiLevel: number): boolean {
  return apiLevel >= (RESTRICTED_FROM_API_LEVEL[key] ?? Infinity);
}
