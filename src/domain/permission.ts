export const PERMISSION_KEYS = [
  'overlay',
  'batteryExemption',
  'writeSettings',
  'dndAccess',
  'notifications',
  'notificationAccess',
  'accessibility',
  'exactAlarms',
  'usageAccess',
  'microphone',
  'camera',
  'bluetooth',
  'storage',
] as const;
export type PermissionKey = (typeof PERMISSION_KEYS)[number];

/** Granted in a system dialog. Every other permission is granted on a system settings page. */
export const RUNTIME_PERMISSION_KEYS = [
  'notifications',
  'microphone',
  'camera',
  'bluetooth',
  'storage',
] as const satisfies readonly PermissionKey[];
export type RuntimePermissionKey = (typeof RUNTIME_PERMISSION_KEYS)[number];

/** A permission that the phone's API level does not require counts as granted. */
export type Grants = Record<PermissionKey, boolean>;

export function isRuntimePermission(key: PermissionKey): key is RuntimePermissionKey {
  return RUNTIME_PERMISSION_KEYS.some(runtimeKey => runtimeKey === key);
}
