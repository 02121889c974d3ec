import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../components/Text';
import {DARK_COLORS} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/dimensions';

const CORNERS_PATH =
  'M2 24V14A12 12 0 0 1 14 2H24M76 2H86A12 12 0 0 1 98 14V24M98 76V86A12 12 0 0 1 86 98H76M24 98H14A12 12 0 0 1 2 86V76';

/** Drawn over the camera's picture, so it is light on dark in both color schemes. */
export function ViewfinderGuide({hint}: {hint: string}) {
  return (
    <View style={styles.guide}>
      <View style={styles.corners}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={DARK_COLORS.accent}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="label" color={DARK_COLORS.accent} style={styles.hintText}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    // A tap goes through to the camera, which focuses there.
    pointerEvents: 'none',
  },
  corners: {width: 224, height: 224, flexShrink: 1},
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.scrim,
  },
  hintText: {textAlign: 'center'},
});
