import {type Capability, type CapabilityFacts, getCapability} from '../../domain/capability';
import type {IconName} from '../../domain/icon';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {TileKey} from '../../domain/tileKeys';
import type {DeviceSnapshot} from '../../store/deviceStore';

/** Flat, so that a shallow comparison tells whether the tile must render. */
export interface TileStatus extends Capability {
  icon: IconName;
  isActive: boolean;
  /** Such as `On`. Empty for a tile without a state, and while the state is unknown. */
  statusText: string;
}

/** What a tile's behavior reads from the phone; the catalog supplies the rest. */
export type TileReading = Partial<
  Pick<TileStatus, 'icon' | 'isActive' | 'statusText'> &
    Pick<CapabilityFacts, 'hasHardware' | 'permission'>
>;

export function createTileStatus(
  key: TileKey,
  apiLevel: number,
  snapshot: DeviceSnapshot,
  reading: TileReading = {},
): TileStatus {
  const {hasHardware = true, permission, isActive = false, statusText = ''} = reading;
  return {
    ...getCapability(key, {apiLevel, grants: snapshot.permissions, hasHardware, permission}),
    icon: reading.icon ?? TILE_CATALOG[key].icon,
    isActive,
    statusText,
  };
}

export function readOnOff(isOn: boolean | undefined): TileReading {
  return isOn === undefined ? {} : {isActive: isOn, statusText: isOn ? 'On' : 'Off'};
}
