import {Animated, StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {RADIUS} from '../theme/dimensions';
import {useSpringValue} from './useSpringValue';

const TRACK_WIDTH = 46;
const TRACK_HEIGHT = 28;
const BORDER_WIDTH = 2;
const THUMB_INSET = 2;

/** The look of a switch. `Switch` and `SwitchRow` take the input. */
export function SwitchTrack({isOn}: {isOn: boolean}) {
  const colors = useColors();
  const progress = useSpringValue(isOn ? 1 : 0);
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, TRACK_WIDTH - TRACK_HEIGHT],
  });
  const scale = progress.interpolate({inputRange: [0, 1], outputRange: [0.75, 1]});
  const trackColors = isOn
    ? {backgroundColor: colors.accent, borderColor: colors.accent}
    : {backgroundColor: colors.fill, borderColor: colors.outline};
  const thumbColor = isOn ? colors.onAccent : colors.outline;

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[styles.thumb, {backgroundColor: thumbColor, transform: [{translateX}, {scale}]}]}
      />
    </View>
  );
}

const THUMB_SIZE = TRACK_HEIGHT - 2 * (BORDER_WIDTH + THUMB_INSET);

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: THUMB_INSET,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill},
});
