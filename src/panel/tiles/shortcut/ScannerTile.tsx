import type {TileSize} from '../../../domain/layout';
import {useRuntime} from '../../../services/hooks';
import {openApp} from '../../../services/leavePanel';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {useTileStatus} from '../useTileStatus';

/** It never shows a lock: without the camera, the scanner still reads a picture. */
export function ScannerTile({size}: {size: TileSize}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const status = useTileStatus('qr_scanner');
  return (
    <ButtonTile status={status} size={size} onPress={() => report(openApp(runtime, 'scanner'))} />
  );
}
