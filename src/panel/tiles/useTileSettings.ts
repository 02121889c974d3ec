import type {TileKey} from '../../domain/tileKeys';
import {useRuntime} from '../../services/hooks';
import {openTileSettings} from '../../services/tiles/runTileAction';
import {usePanelActions} from '../usePanelActions';

/** Returns the tile's long-press handler. */
export function useTileSettings(key: TileKey): () => void {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  return () => report(openTileSettings(runtime, key));
}
