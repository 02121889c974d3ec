import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PressTarget} from '../../components/PressTarget';
import {MAX_BACKGROUND_COLORS} from '../../domain/theme';
import {appendGradientStop} from '../../domain/themes/themeEdits';
import {useColors} from '../../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/dimensions';
import {ColorThumb} from './colorPicker/ColorThumb';
import {HorizontalGradient} from './colorPicker/HorizontalGradient';
import type {ThemeDraft} from './useThemeDraft';

interface GradientStopsProps {
  draft: ThemeDraft;
  onPickColor(stopIndex: number): void;
}

/** The gradient as a bar, with a button on each of its stops. */
export function GradientStops({draft: {theme, edit}, onPickColor}: GradientStopsProps) {
  const colors = useColors();
  const stops = theme.bgColors;

  return (
    <View style={styles.row}>
      <View style={styles.stops}>
        <View style={[styles.bar, {borderColor: colors.outline}]}>
          <HorizontalGradient colors={stops} />
        </View>
        {stops.map((color, index) => (
          <PressTarget
            key={index}
            label={`Gradient color ${index + 1}, ${color}`}
            pressedScale={0.88}
            onPress={() => onPickColor(index)}
            style={styles.stop}
          >
            <ColorThumb color={color} />
          </PressTarget>
        ))}
      </View>
      <IconButton
        icon="repeat"
        label="Reverse gradient"
        variant="tonal"
        onPress={() => edit({bgColors: [...stops].reverse()})}
      />
      {stops.length < MAX_BACKGROUND_COLORS ? (
        <IconButton
          icon="plus"
          label="Add a color"
          variant="tonal"
          onPress={() => edit({bgColors: appendGradientStop(stops)})}
        />
      ) : (
        <IconButton
          icon="minus"
          label="Remove the last color"
          variant="tonal"
          onPress={() => edit({bgColors: stops.slice(0, -1)})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: SPACING.xs, paddingHorizontal: 10},
  stops: {flex: 1, flexDirection: 'row', justifyContent: 'space-between'},
  bar: {
    position: 'absolute',
    inset: 6,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  stop: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
