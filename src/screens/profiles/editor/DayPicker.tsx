import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {PressTarget} from '../../../components/PressTarget';
import {Text} from '../../../components/Text';
import {getWeekdayName} from '../../../domain/localTime';
import {DAY_PRESETS, findDayPreset, listWeekdays} from '../../../domain/profiles/describeProfile';
import {useColors} from '../../../theme/ColorsContext';
import {GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/dimensions';
import {useClockFormat} from '../useClockFormat';

interface DayPickerProps {
  days: readonly number[];
  error?: string;
  onChange(days: number[]): void;
}

export function DayPicker({days, error, onChange}: DayPickerProps) {
  const colors = useColors();
  const {firstWeekday} = useClockFormat();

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
      <View role="group" aria-label="Days" style={styles.days}>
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
  days: {flexDirection: 'row', justifyContent: 'center'},
  day: {
    flex: 1,
    maxWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: '84%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  error: {textAlign: 'center'},
  presets: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6},
});
