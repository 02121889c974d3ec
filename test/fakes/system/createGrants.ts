import {DeviceError} from '../../../src/device/DeviceError';
import {PERMISSION_KEYS, type Grants, type PermissionKey} from '../../../src/domain/permission';
import type {PhoneContext} from '../core/createContext';

/** The inclusive API levels of the permissions that only some Android versions require. */
const REQUIRED_API_LEVELS: Partial<Record<PermissionKey, {min?: number; max?: number}>> = {
  notifications: {min: 33},
  exactAlarms: {min: 31},
  bluetooth: {min: 31},
  storage: {max: 28},
};

export function createGrants({apiLevel, createSavedRecord, events}: PhoneContext) {
  const granted = createSavedRecord<Partial<Grants>>('grants', {exactAlarms: apiLevel < 34});

  function isGranted(key: PermissionKey): boolean {
    const {min = 0, max = Infinity} = REQUIRED_API_LEVELS[key] ?? {};
    return apiLevel < min || apiLevel > max || granted[key] === true;
  }

  return {
    isGranted,
    getAll: () => Object.fromEntries(PERMISSION_KEYS.map(key => [key, isGranted(key)])) as Grants,
    setGranted(key: PermissionKey, value: boolean) {
      const wasGranted = isGranted(key);
      granted[key] = value;
      if (isGranted(key) !== wasGranted) {
        events.grantChanged.emit({key, isGranted: value});
      }
    },
    assertGranted(key: PermissionKey) {
      if (!isGranted(key)) {
        throw new DeviceError('permission', `The "${key}" permission is not granted`);
      }
    },
  };
}
