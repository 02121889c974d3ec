import type {PermissionKey} from '../../domain/permission';
import {useRequestPermission} from '../permission/useRequestPermission';

/** Explains and requests each missing permission in turn. A refusal does not stop the others. */
export function useRequestPermissions(): (keys: readonly PermissionKey[]) => Promise<void> {
  const requestPermission = useRequestPermission();

  return async keys => {
    for (const key of keys) {
      await requestPermission(key);
    }
  };
}
