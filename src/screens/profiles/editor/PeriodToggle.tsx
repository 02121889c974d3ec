import {StyleSheet, View} from 'react-native';
import {PressTarget} from '../../../components/PressTarget';
import {Text} from '../../../components/Text';
import {useColors} from '../../../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/dimensions';

export function PeriodToggle({isPm, onChange}: {isPm: boolean; onChange(isPm: boolean): void}) {
  const colors = useColors();

  return (
    <View
      role="radiogroup"
      aria-label="AM or PM"
      style={[styles.track, {backgroundColor: colors.surface}]}
    >
      {['AM', 'PM'].map(period => {
        const isSelected = isPm === (period === 'PM');
        return (
          <PressTarget
            key={period}
            role="radio"
            label={period}
            aria-checked={isSelected}
            onPress={() => onChange(period === 'PM')}
            style={[styles.option, isSelected && {backgroundColor: colors.accent}]}
          >
            <Text
              variant="label"
              color={isSelected ? colors.onAccent : colors.textSecondary}
              maxFontSizeMultiplier={1.5}
            >
              {period}
            </Text>
          </PressTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {marginLeft: SPACING.md, borderRadius: RADIUS.lg},
  option: {
    width: 56,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
});
