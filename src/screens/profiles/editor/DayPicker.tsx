import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Chip} from '../../../components/Chip';
import {PressTarget} from '../../../components/PressTarget';
import {Text} from '../../../components/Text';
import {getWeekdayName} from '../../../domain/localTime';
import {listWeekdays} from '../../../domain/calendar';
import {DAY_PRESETS, findDayPreset} from '../../../domain/profiles/describeProfile';
import {useColors} from '../../../theme/ColorsContext';
import {GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/dimensions';
import {useClockFormat} from '../useClockFormat';

/** Seven targets and a margin. A narrower screen shows the days in rows of four and three. */
const MIN_WIDTH_FOR_ONE_ROW = 7 * MIN_TOUCH_SIZE + 2 * SPACING.xs;

interface DayPickerProps {
  days: readonly number[];
  error?: string;
  onChange(days: number[]): void;
}

export function DayPicker({days, error, onChange}: DayPickerProps) {
  const colors = useColors();
  const {firstWeekday} = useClockFormat();
  const hasTwoRows = useSafeAreaFrame().width < MIN_WIDTH_FOR_ONE_ROW;

  function renderDay(day: number) {
    const isSelected = days.includes(day);
    const name = getWeekdayName(day);
    return (
      <PressTarget
        key={day}
        role="checkbox"
        label={name}
        aria-checked={isSelected}
        pressedScale={0.9}
        onPress={() =>
          onChange(isSelected ? days.filter(other => other !== day) : [...days, day].sort())
        }
        style={styles.day}
      >
        <View style={[styles.disc, {backgroundColor: isSelected ? colors.accent : colors.fill}]}>
          <Text
            variant="label"
            color={isSelected ? colors.onAccent : colors.textSecondary}
            maxFontSizeMultiplier={1.4}
          >
            {name.slice(0, 2)}
          </Text>
        </View>
      </PressTarget>
    );
  }

  return (
    <View style={styles.container}>
      <View role="group" aria-label="Days" style={[styles.days, hasTwoRows && styles.twoRows]}>
        {listWeekdays(firstWeekday).map(renderDay)}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="error" style={styles.error}>
          {error}
        </Text>
      )}
      <View style={styles.presets}>
        {DAY_PRESETS.map(preset => (
          <Chip
            key={preset.name}
            title={preset.name}
            isSelected={preset === findDayPreset(days)}
            onPress={() => onChange(preset.days)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets and three chips need most of the gutters on a narrow phone.
  container: {gap: SPACING.xs, marginHorizontal: SPACING.xs - GUTTER},
  days: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  twoRows: {maxWidth: 5 * MIN_TOUCH_SIZE, alignSelf: 'center', columnGap: SPACING.sm},
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  error: {textAlign: 'center'},
  presets: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6},
});
