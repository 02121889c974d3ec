import {StyleSheet, View} from 'react-native';
import {PanelText} from '../../parts/PanelText';
import {type Option, OptionButton} from './OptionButton';

interface OptionGroupProps<Value> {
  label: string;
  options: readonly (Option & {value: Value})[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <View style={styles.group}>
      <PanelText variant="label" isSecondary style={styles.label}>
        {label}
      </PanelText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => (
          <OptionButton
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 6},
  label: {marginLeft: 2},
  options: {flexDirection: 'row', gap: 6},
});
