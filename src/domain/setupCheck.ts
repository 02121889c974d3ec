import {getCapability} from './capability';
import {PERMISSION_KEYS, type Grants, type PermissionKey} from './permission';
import {getProfilePermissions, listProfiles} from './profile';
import {TILE_CATALOG} from './tileCatalog';
import type {TileKey} from './tileKeys';
import type {UserData} from './userData';

export type SetupData = Pick<
  UserData,
  'settings' | 'layout' | 'handle' | 'recorder' | 'schedules' | 'profiles'
>;

export interface SetupItem {
  key: PermissionKey;
  isGranted: boolean;
}

export interface SetupCheck {
  needed: SetupItem[];
  optional: SetupItem[];
  /** The needed permissions that are not granted. */
  missingKeys: PermissionKey[];
}

/** The inclusive API levels on which a permission does anything for the app. */
const API_LEVEL_RANGES: Partial<Record<PermissionKey, {min?: number; max?: number}>> = {
  notifications: {min: 33},
  exactAlarms: {min: 31},
  // From API 33 the Bluetooth tile opens the system page, which needs no grant.
  bluetooth: {min: 31, max: 32},
  storage: {max: 28},
};

/** The default layout has tiles for these, so a tile does not show that the user wants them. */
const OPT_IN_KEYS: readonly PermissionKey[] = ['accessibility', 'notificationAccess'];

function isRelevant(key: PermissionKey, apiLevel: number): boolean {
  const {min = 0, max = Infinity} = API_LEVEL_RANGES[key] ?? {};
  return apiLevel >= min && apiLevel <= max;
}

function getTilePermissions(tileKey: TileKey, apiLevel: number): PermissionKey[] {
  const {permission} = TILE_CATALOG[tileKey];
  const {mode} = getCapability(tileKey, {apiLevel, grants: undefined, hasHardware: true});
  return permission && mode === 'direct' && !OPT_IN_KEYS.includes(permission) ? [permission] : [];
}

function findNeededKeys(data: SetupData, apiLevel: number): Set<PermissionKey> {
  const {settings, layout, handle, recorder, schedules, profiles} = data;
  const scheduledProfileIds = new Set(
    schedules.filter(({enabled}) => enabled).map(({profileId}) => profileId),
  );
  const hasSchedule = scheduledProfileIds.size > 0;
  const hasRecorder = layout.tiles.some(({key}) => key === 'recorder');
  const isNeededByFeature: Partial<Grants> = {
    overlay: true,
    batteryExemption: settings.serviceEnabled || hasSchedule,
    notifications: hasRecorder || hasSchedule,
    exactAlarms: hasSchedule,
    accessibility: handle.cornerSwipe,
    usageAccess: handle.hiddenInPackages.length > 0,
    microphone: hasRecorder && recorder.audio !== 'none',
    storage: hasRecorder,
  };
  return new Set([
    ...PERMISSION_KEYS.filter(key => isNeededByFeature[key]),
    ...layout.tiles.flatMap(({key}) => getTilePermissions(key, apiLevel)),
    ...listProfiles(profiles)
      .filter(({id}) => scheduledProfileIds.has(id))
      .flatMap(getProfilePermissions),
  ]);
}

/** Items keep the order of `PERMISSION_KEYS`, so that a grant moves no row. */
export function createSetupCheck(data: SetupData, grants: Grants, apiLevel: number): SetupCheck {
  const neededKeys = findNeededKeys(data, apiLevel);
  const items = PERMISSION_KEYS.filter(key => isRelevant(key, apiLevel)).map(key => ({
    key,
    isGranted: grants[key],
  }));
  const needed = items.filter(({key}) => neededKeys.has(key));
  return {
    needed,
    optional: items.filter(({key}) => !neededKeys.has(key)),
    missingKeys: needed.filter(({isGranted}) => !isGranted).map(({key}) => key),
  };
}

export function formatFixCount(missingCount: number): string {
  return missingCount === 1 ? '1 thing to fix' : `${missingCount} things to fix`;
}
