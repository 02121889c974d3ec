import type {PermissionKey} from '../domain/permission';
import {readState} from '../store/readState';
import type {Runtime} from './runtime';

/** Asks Android again, since it announces few changes. An unreadable grant counts as missing. */
export async function readGrant({mirrors}: Runtime, key: PermissionKey): Promise<boolean> {
  const grants = await readState(mirrors.permissions);
  return grants?.[key] ?? false;
}
