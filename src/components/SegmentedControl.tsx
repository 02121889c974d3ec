import {useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useColors} from '../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../theme/dimensions';
import {PressTarget} from './PressTarget';
import {Text} from './Text';
import {useSpringValue} from './useSpringValue';

export interface SegmentOption<Value> {
  value: Value;
  title: string;
  /** What TalkBack reads where `title` is an abbreviation. */
  label?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const TRACK_PADDING = SPACING.xs;
/** Above this the longest title outgrows an equal share, so each segment takes its title's width. */
const MAX_FONT_SCALE_FOR_EQUAL_WIDTHS = 1.15;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const hasEqualWidths = useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_EQUAL_WIDTHS;
  const [trackWidth, setTrackWidth] = useState(0);
  const selectedIndex = options.findIndex(option => option.value === value);
  const indicatorIndex = useSpringValue(selectedIndex);
  const segmentWidth = (trackWidth - 2 * TRACK_PADDING) / options.length;
  const translateX = indicatorIndex.interpolate({
    inputRange: [0, 1],
    outputRange: [0, segmentWidth],
  });

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, {backgroundColor: colors.fill}]}
    >
      {hasEqualWidths && trackWidth > 0 && selectedIndex >= 0 && (
        <Animated.View
          style={[
            styles.indicator,
            styles.slidingIndicator,
            {width: segmentWidth, backgroundColor: colors.accent, transform: [{translateX}]},
          ]}
        />
      )}
      {options.map((option, index) => (
        <PressTarget
          key={option.value}
          role="radio"
          label={option.label ?? option.title}
          aria-checked={index === selectedIndex}
          pressedScale={0.94}
          onPress={() => onChange(option.value)}
          style={[styles.segment, hasEqualWidths ? styles.equalSegment : styles.fittedSegment]}
        >
          {!hasEqualWidths && index === selectedIndex && (
            <View
              style={[styles.indicator, styles.fixedIndicator, {backgroundColor: colors.accent}]}
            />
          )}
          <Text
            variant="label"
            color={index === selectedIndex ? colors.onAccent : colors.textSecondary}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.6}
          >
            {option.title}
          </Text>
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', paddingHorizontal: TRACK_PADDING, borderRadius: RADIUS.pill},
  indicator: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  slidingIndicator: {left: TRACK_PADDING},
  fixedIndicator: {left: 0, right: 0},
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  equalSegment: {flex: 1},
  fittedSegment: {flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE},
});
