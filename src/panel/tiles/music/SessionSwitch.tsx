import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import type {MusicPlayer} from './useMusicPlayer';

/** Names the player. With several sessions it is a button that shows the next one. */
export function SessionSwitch({player}: {player: MusicPlayer}) {
  const {palette, controlRadius} = usePanelStyle();
  const {session, nextSession} = player;
  const appName = (
    <PanelText variant="caption" isSecondary={!nextSession} style={styles.name}>
      {session.appName}
    </PanelText>
  );
  if (!nextSession) {
    return <View style={[styles.target, styles.plain]}>{appName}</View>;
  }
  return (
    <PanelPressable
      label={`Switch to ${nextSession.appName}`}
      onPress={player.switchSession}
      style={styles.target}
    >
      <View style={[styles.chip, {backgroundColor: palette.track, borderRadius: controlRadius}]}>
        <Icon name="repeat" size={10} color={palette.text} />
        {appName}
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  target: {flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-end'},
  plain: {padding: 2},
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
