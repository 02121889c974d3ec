import type {TileSize} from '../../../domain/layout';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {getMusicStatus, pressIdleMusicTile} from '../../../services/tiles/music';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {MusicCard} from './MusicCard';
import {NowPlayingSheet} from './NowPlayingSheet';
import {useMusicPlayer} from './useMusicPlayer';

export function MusicTile({size}: {size: TileSize}) {
  const runtime = useRuntime();
  const {report, showSheet} = usePanelActions();
  const {apiLevel} = runtime.device.info;
  const status = useDeviceState(snapshot => getMusicStatus(apiLevel, snapshot));
  const isIdle = useDeviceState(({media}) => media === null);
  const player = useMusicPlayer();
  const expand = () => showSheet(<NowPlayingSheet />);

  if (!player || status.needsPermission) {
    const idleText = size === '1x1' ? 'Idle' : 'Nothing playing';
    const statusText = isIdle && !status.needsPermission ? idleText : '';
    return (
      <ButtonTile
        status={{...status, statusText}}
        size={size}
        onPress={() => report(pressIdleMusicTile(runtime, status))}
      />
    );
  }
  if (size === '1x1') {
    const {isPlaying} = player.session;
    return (
      <ButtonTile
        status={{...status, isActive: isPlaying, statusText: isPlaying ? 'Playing' : 'Paused'}}
        size={size}
        onPress={expand}
      />
    );
  }
  return <MusicCard player={player} isLarge={size === '2x2'} onExpand={expand} />;
}
