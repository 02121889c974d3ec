import type {PermissionKey} from '../permission';
import {type ApplyReport, findFix} from './applyReport';

/** The distinct permissions that the blocked settings of `report` need. */
export function listMissingPermissions({results}: ApplyReport): PermissionKey[] {
  const keys = results.map(findFix).flatMap(fix => (fix?.type === 'permission' ? fix.key : []));
  return [...new Set(keys)];
}
