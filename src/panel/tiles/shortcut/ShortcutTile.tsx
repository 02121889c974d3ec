import type {TileSize} from '../../../domain/layout';
import type {ShortcutKey} from '../../../domain/tileKeys';
import {useData, useRuntime} from '../../../services/hooks';
import {openShortcutPicker, pressShortcut} from '../../../services/tiles/shortcuts';
import {useInstalledApp} from '../../../services/useInstalledApp';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {useTileStatus} from '../useTileStatus';

/** A card also names the app that the user chose for the shortcut. */
export function ShortcutTile({tileKey, size}: {tileKey: ShortcutKey; size: TileSize}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const status = useTileStatus(tileKey);
  const packageName = useData(({settings}) => settings.shortcutApps[tileKey]);
  const chosenApp = useInstalledApp(size === '1x1' ? undefined : packageName);
  return (
    <ButtonTile
      status={{...status, statusText: chosenApp?.label ?? ''}}
      size={size}
      onPress={() => report(pressShortcut(runtime, tileKey))}
      onLongPress={() => report(openShortcutPicker(runtime, tileKey))}
    />
  );
}
