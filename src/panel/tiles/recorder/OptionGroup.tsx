import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {PanelText} from '../../parts/PanelText';
import {type Option, OptionButton} from './OptionButton';

interface OptionGroupProps<Value> {
  label: string;
  options: readonly (Option & {value: Value})[];
  value: Value;
  onChange(value: Value): void;
}

/** In a short window the label moves beside the options, so that Start stays in view. */
export function OptionGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={isShortWindow ? styles.inlineGroup : styles.group}>
      <PanelText
        variant="label"
        isSecondary
        style={[styles.label, isShortWindow && styles.inlineLabel]}
      >
        {label}
      </PanelText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, isShortWindow && styles.inlineOptions]}
      >
        {options.map(option => (
          <OptionButton
            key={option.value}
            option={isShortWindow ? {...option, icon: undefined} : option}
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
  inlineGroup: {flexDirection: 'row', alignItems: 'center'},
  inlineLabel: {flex: 1},
  inlineOptions: {flex: 3.5},
});
