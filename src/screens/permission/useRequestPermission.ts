import {createContext, useContext} from 'react';
import type {PermissionKey} from '../../domain/permission';

/**
 * Explains the permission, sends the user to the system dialog or page, and resolves with whether
 * it is granted afterwards. It shows nothing for a granted permission, and never rejects.
 */
export type RequestPermission = (key: PermissionKey) => Promise<boolean>;

export const RequestPermissionContext = createContext<RequestPermission | null>(null);

export function useRequestPermission(): RequestPermission {
  const requestPermission = useContext(RequestPermissionContext);
  if (!requestPermission) {
    throw new Error('useRequestPermission was called outside the App root');
  }
  return requestPermission;
}
