import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {SegmentedControl, type SegmentOption} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../domain/icon';
import {useColors} from '../../../theme/ColorsContext';
import {SPACING} from '../../../theme/dimensions';

export const LEAVE_OPTION = {value: 'leave', title: 'Leave'} as const;

interface SettingChoiceProps<Value> {
  icon: IconName;
  title: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SettingChoice<Value extends string>({
  icon,
  title,
  options,
  ...controlProps
}: SettingChoiceProps<Value>) {
  const colors = useColors();
  // Several settings have an "On", so each option names its setting for TalkBack.
  const labeledOptions = options.map(option => ({...option, label: `${title}: ${option.title}`}));

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.heading}>
        <Icon name={icon} color={colors.textSecondary} />
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
      </View>
      <SegmentedControl label={title} options={labeledOptions} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 10, padding: SPACING.md, paddingTop: 14},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: SPACING.xs},
  title: {flex: 1},
});
