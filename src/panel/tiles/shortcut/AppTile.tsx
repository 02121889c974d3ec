import type {TileSize} from '../../../domain/layout';
import {useRuntime} from '../../../services/hooks';
import {openAppInfo, pressAppTile} from '../../../services/tiles/shortcuts';
import {useInstalledApp} from '../../../services/useInstalledApp';
import type {Badge} from '../../parts/TileBadge';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {AppTileIcon} from './AppTileIcon';
import {useTileStatus} from '../useTileStatus';

const NOT_INSTALLED_BADGE: Badge = {icon: 'slash', text: 'Not installed'};

export function AppTile({packageName, size}: {packageName: string; size: TileSize}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const status = useTileStatus('app');
  const app = useInstalledApp(packageName);
  return (
    <ButtonTile
      status={app === null ? {...status, mode: 'unsupported'} : status}
      size={size}
      label={app?.label}
      badge={app === null ? NOT_INSTALLED_BADGE : undefined}
      renderIcon={shapeSize => app && <AppTileIcon uri={app.iconUri} shapeSize={shapeSize} />}
      onPress={() => report(pressAppTile(runtime, packageName))}
      onLongPress={() => report(openAppInfo(runtime, packageName))}
    />
  );
}
