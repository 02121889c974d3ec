import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {PanelPressable} from '../../parts/PanelPressable';
import {usePanelActions} from '../../usePanelActions';
import {useTileSettings} from '../useTileSettings';
import {Artwork} from './Artwork';
import {NowPlayingSheet} from './NowPlayingSheet';
import type {MusicPlayer} from './useMusicPlayer';

interface ExpandButtonProps {
  player: MusicPlayer;
  artworkSize: number;
  style: StyleProp<ViewStyle>;
}

/** A card's artwork, which opens the full player. */
export function ExpandButton({player, artworkSize, style}: ExpandButtonProps) {
  const {showSheet} = usePanelActions();
  const openSettings = useTileSettings('music');
  return (
    <PanelPressable
      label={`Music, ${player.title}, ${player.artist}`}
      onPress={() => showSheet(<NowPlayingSheet />)}
      onLongPress={openSettings}
      pressedScale={0.92}
      style={[styles.target, style]}
    >
      <Artwork uri={player.session.artworkUri} size={artworkSize} />
    </PanelPressable>
  );
}

const styles = StyleSheet.create({target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE}});
