import type {PermissionKey} from '../domain/permission';
import type {Runtime} from './runtime';

/** Asks Android again, since it announces few changes. An unreadable grant counts as missing. */
export async function readGrant({mirrors}: Runtime, key: PermissionKey): Promise<boolean> {
  mirrors.permissions.refresh();
  try {
    const grants = await mirrors.permissions.readFresh();
    return grants[key];
  } catch {
    return false;
  }
}
