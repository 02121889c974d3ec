import {DeviceError} from '../../../src/device/DeviceError';
import type {PermissionAnswer, Permissions} from '../../../src/device/Permissions';
import {
  PERMISSION_KEYS,
  type PermissionKey,
  type RuntimePermissionKey,
} from '../../../src/domain/permission';
import type {System} from '../system/createSystem';

/** The API level from which restricted settings block each grant to a sideloaded app. */
const RESTRICTED_API_LEVELS: Partial<Record<PermissionKey, number>> = {
  notificationAccess: 33,
  accessibility: 33,
  overlay: 35,
  usageAccess: 35,
};

export function createFakePermissions(system: System) {
  const {apiLevel, grants, prompts, screen, createSavedRecord} = system;
  const settings = createSavedRecord('permissions', {areSettingsRestricted: false});
  const denials = createSavedRecord<Partial<Record<PermissionKey, 'once' | 'always'>>>(
    'denials',
    {},
  );
  let announcementCount = 0;

  const isRestricted = (key: PermissionKey) =>
    settings.areSettingsRestricted && apiLevel >= (RESTRICTED_API_LEVELS[key] ?? Infinity);

  function setGranted(key: PermissionKey, isGranted: boolean, {isAnnounced = true} = {}) {
    delete denials[key];
    grants.setGranted(key, isGranted);
    if (isAnnounced) {
      announcementCount++;
    }
  }

  function showDialog(key: RuntimePermissionKey) {
    return prompts.show('runtimePermission', {permission: key}, (answer): PermissionAnswer => {
      if (answer === 'allow') {
        setGranted(key, true, {isAnnounced: false});
        return 'granted';
      }
      if (answer !== 'dismiss') {
        // From API 30 a second denial implies "don't ask again".
        const isFinal = answer === 'denyAlways' || (apiLevel >= 30 && denials[key] === 'once');
        denials[key] = isFinal ? 'always' : 'once';
      }
      return denials[key] === 'always' ? 'blocked' : 'denied';
    });
  }

  function setOnPage(key: PermissionKey, isGranted: boolean) {
    setGranted(key, isGranted && !isRestricted(key), {isAnnounced: false});
  }

  const module: Permissions = {
    ...system.createObservable(grants.getAll, {getChangeKey: () => announcementCount}),
    async request(key) {
      if (grants.isGranted(key)) {
        return 'granted';
      }
      if (screen.controls.getForeground().type !== 'ownApp') {
        throw new DeviceError('unavailable', `Requesting "${key}" needs the app's Activity`);
      }
      return denials[key] === 'always' ? 'blocked' : showDialog(key);
    },
  };

  const controls = {
    getState: grants.getAll,
    isRestricted,
    /** `grant` and `revoke` emit an event unless `isAnnounced` is false. */
    grant: (key: PermissionKey, options?: {isAnnounced: boolean}) => setGranted(key, true, options),
    revoke: (key: PermissionKey, options?: {isAnnounced: boolean}) =>
      setGranted(key, false, options),
    grantAll: () => PERMISSION_KEYS.forEach(key => setGranted(key, true)),
    /** "Don't ask again". */
    block(key: RuntimePermissionKey) {
      setGranted(key, false);
      denials[key] = 'always';
    },
    setRestrictedSettings(areRestricted: boolean) {
      settings.areSettingsRestricted = areRestricted;
    },
    /** The user sets a switch on a system page. It emits nothing and obeys restricted settings. */
    setOnPage,
    /** The user sets the switch of the permission page in the foreground, and goes back. */
    answerPage(isGranted: boolean) {
      const surface = screen.controls.getForeground();
      if (surface.type !== 'systemPage' || surface.permission === null) {
        throw new Error(`Expected a permission page, but found ${JSON.stringify(surface)}`);
      }
      setOnPage(surface.permission, isGranted);
      screen.finishForeground();
    },
  };

  return {module, controls};
}
