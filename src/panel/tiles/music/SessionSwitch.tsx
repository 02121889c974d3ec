import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Icon} from '../../../components/Icon';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import type {MusicPlayer} from './useMusicPlayer';

interface SessionSwitchProps {
  player: MusicPlayer;
  style?: StyleProp<ViewStyle>;
}

/** Names the player. With several sessions it is a button that shows the next one. */
export function SessionSwitch({player, style}: SessionSwitchProps) {
  const {palette, controlRadius} = usePanelStyle();
  const {session, nextSession} = player;
  const appName = (
    <PanelText variant="caption" isSecondary={!nextSession} style={styles.name}>
      {session.appName}
    </PanelText>
  );
  if (!nextSession) {
    return <View style={[styles.target, style]}>{appName}</View>;
  }
  return (
    <PanelPressable
      label={`Switch to ${nextSession.appName}`}
      onPress={player.switchSession}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, {backgroundColor: palette.track, borderRadius: controlRadius}]}>
        <Icon name="repeat" size={10} color={palette.text} />
        {appName}
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE},
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 4,
  },
  name: {flexShrink: 1, maxWidth: '100%'},
});
