import type {TileSize} from '../../../domain/layout';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {getMusicStatus, pressIdleMusicTile} from '../../../services/tiles/music';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';
import {IdleMusicCard} from './IdleMusicCard';
import {LargeMusicCard} from './LargeMusicCard';
import {NowPlayingSheet} from './NowPlayingSheet';
import {useMusicPlayer} from './useMusicPlayer';
import {WideMusicCard} from './WideMusicCard';

export function MusicTile({size}: {size: TileSize}) {
  const runtime = useRuntime();
  const {report, showSheet} = usePanelActions();
  const {apiLevel} = runtime.device.info;
  const status = useDeviceState(snapshot => getMusicStatus(apiLevel, snapshot));
  const isIdle = useDeviceState(({media}) => media === null);
  const player = useMusicPlayer();

  if (!player || status.needsPermission) {
    const idleText = size === '1x1' ? 'Idle' : 'Nothing playing';
    const statusText = isIdle && !status.needsPermission ? idleText : '';
    const idleProps = {
      status: {...status, statusText},
      onPress: () => report(pressIdleMusicTile(runtime, status)),
    };
    return size === '2x2' ? (
      <IdleMusicCard {...idleProps} />
    ) : (
      <ButtonTile {...idleProps} size={size} />
    );
  }
  if (size === '1x1') {
    const {isPlaying} = player.session;
    return (
      <ButtonTile
        status={{...status, isActive: isPlaying, statusText: isPlaying ? 'Playing' : 'Paused'}}
        size={size}
        onPress={() => showSheet(<NowPlayingSheet />)}
      />
    );
  }
  return size === '2x2' ? <LargeMusicCard player={player} /> : <WideMusicCard player={player} />;
}
