import {PERMISSION_KEYS, type PermissionKey} from './permission';
import {SHORTCUT_KEYS, type ShortcutKey} from './tileKeys';

const SCREEN_TARGETS = ['home', 'layout', 'settings', 'scanner', 'profiles', 'pro'] as const;

/** What the app shows when the panel, a widget or a notification opens it. */
export type LaunchTarget =
  (typeof SCREEN_TARGETS)[number] | `permission:${PermissionKey}` | `shortcut:${ShortcutKey}`;

const LAUNCH_TARGETS: readonly LaunchTarget[] = [
  ...SCREEN_TARGETS,
  ...PERMISSION_KEYS.map(key => `permission:${key}` as const),
  ...SHORTCUT_KEYS.map(key => `shortcut:${key}` as const),
];

/** The main Activity is exported, so any app can supply `text`. Unknown values give null. */
export function parseLaunchTarget(text: string | null): LaunchTarget | null {
  return LAUNCH_TARGETS.find(target => target === text) ?? null;
}
