import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {IconShape} from '../../parts/IconShape';
import {PanelPressable} from '../../parts/PanelPressable';
import type {MusicPlayer} from './useMusicPlayer';

interface PlaybackControlsProps {
  player: MusicPlayer;
  playSize: number;
  /** With room for two buttons Previous is left out, and with room for one also Next. */
  maxButtonCount?: number;
}

export function PlaybackControls({player, playSize, maxButtonCount = 3}: PlaybackControlsProps) {
  const {palette} = usePanelStyle();
  const {isPlaying, canPlayPause, canSkipNext, canSkipPrevious} = player.session;
  const iconSize = Math.round(Math.max(playSize * 0.46, 16));

  function getButtonProps(label: string, isEnabled: boolean, onPress: () => void) {
    const style = [styles.button, !isEnabled && styles.disabled];
    return {label, onPress, style, disabled: !isEnabled, pressedScale: 0.85};
  }

  return (
    <View style={styles.row}>
      {maxButtonCount >= 3 && (
        <PanelPressable
          {...getButtonProps('Previous track', canSkipPrevious, player.skipToPrevious)}
        >
          <Icon name="skip-back" size={iconSize} color={palette.text} />
        </PanelPressable>
      )}
      <PanelPressable
        {...getButtonProps(isPlaying ? 'Pause' : 'Play', canPlayPause, player.togglePlayback)}
      >
        <IconShape size={playSize} isActive>
          <Icon name={isPlaying ? 'pause' : 'play'} size={iconSize} color={palette.onAccent} />
        </IconShape>
      </PanelPressable>
      {maxButtonCount >= 2 && (
        <PanelPressable {...getButtonProps('Next track', canSkipNext, player.skipToNext)}>
          <Icon name="skip-forward" size={iconSize} color={palette.text} />
        </PanelPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  button: {
    flex: 1,
    maxWidth: 88,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: DISABLED_OPACITY},
});
