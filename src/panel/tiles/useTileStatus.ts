import type {TileKey} from '../../domain/tileKeys';
import {useDeviceState, useRuntime} from '../../services/hooks';
import {createTileStatus, type TileStatus} from '../../services/tiles/tileStatus';

/** The status of a tile that reads nothing from the phone. */
export function useTileStatus(key: TileKey): TileStatus {
  const {apiLevel} = useRuntime().device.info;
  return useDeviceState(snapshot => createTileStatus(key, apiLevel, snapshot));
}
