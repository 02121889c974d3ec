import type {Grants, PermissionKey} from './permission';
import {TILE_CATALOG} from './tileCatalog';
import type {TileKey} from './tileKeys';

export type TileMode = 'direct' | 'system_panel' | 'unsupported';

export interface Capability {
  key: TileKey;
  mode: TileMode;
  /** The grant that the tile needs and lacks. */
  needsPermission: PermissionKey | null;
}

export interface CapabilityFacts {
  apiLevel: number;
  /** Undefined until the grants have been read; nothing counts as missing until then. */
  grants: Grants | undefined;
  hasHardware: boolean;
  /** Replaces the catalog's permission, for a tile whose need depends on the phone's state. */
  permission?: PermissionKey;
}

export function getCapability(key: TileKey, facts: CapabilityFacts): Capability {
  const definition = TILE_CATALOG[key];
  if (!facts.hasHardware || facts.apiLevel < (definition.minApiLevel ?? 0)) {
    return {key, mode: 'unsupported', needsPermission: null};
  }
  if (definition.systemPanel && facts.apiLevel >= definition.systemPanel.fromApiLevel) {
    return {key, mode: 'system_panel', needsPermission: null};
  }
  const permission = facts.permission ?? definition.permission;
  const isMissing = permission !== undefined && facts.grants?.[permission] === false;
  return {key, mode: 'direct', needsPermission: isMissing ? permission : null};
}
