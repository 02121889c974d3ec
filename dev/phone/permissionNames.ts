import type {RuntimePermissionKey} from '../../src/domain/permission';

export const PERMISSION_NAMES: Record<RuntimePermissionKey, string> = {
  notifications: 'Notifications',
  microphone: 'Microphone',
  camera: 'Camera',
  bluetooth: 'Nearby devices',
  storage: 'Storage',
};
