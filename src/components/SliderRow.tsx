import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/dimensions';
import {SLIDER_INPUT_INSET, SliderInput, type SliderInputProps} from './SliderInput';
import {Text} from './Text';

interface SliderRowProps extends Omit<SliderInputProps, 'label' | 'valueText'> {
  title: string;
  /** Follows the number, as "%" does. */
  unit?: string;
}

export function SliderRow({title, unit = '', ...inputProps}: SliderRowProps) {
  const colors = useColors();
  const {value, min, max, isDisabled} = inputProps;
  const valueText = `${value}${unit}`;
  const filledWidth = `${((value - min) / (max - min)) * 100}%` as const;

  return (
    <View style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.heading}>
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" isTabular>
          {valueText}
        </Text>
      </View>
      <View style={styles.control}>
        <View style={[styles.track, {backgroundColor: colors.fillStrong}]}>
          <View style={[styles.filled, {width: filledWidth, backgroundColor: colors.accent}]} />
          <View style={[styles.thumb, {left: filledWidth, backgroundColor: colors.accent}]} />
        </View>
        <SliderInput {...inputProps} label={title} valueText={valueText} />
      </View>
    </View>
  );
}

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 20;

const styles = StyleSheet.create({
  disabled: {opacity: DISABLED_OPACITY},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
  },
  title: {flex: 1},
  control: {height: MIN_TOUCH_SIZE, justifyContent: 'center', marginTop: -SPACING.xs},
  track: {
    marginHorizontal: SLIDER_INPUT_INSET,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  filled: {height: TRACK_HEIGHT, borderRadius: RADIUS.pill},
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
});
