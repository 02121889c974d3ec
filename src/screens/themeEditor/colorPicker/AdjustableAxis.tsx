import {StyleSheet, View} from 'react-native';
import {toPercent} from './toPercent';

const STEP_PERCENT = 5;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AdjustableAxisProps {
  label: string;
  value: number;
  onChange(value: number): void;
}

/** An invisible control that lets TalkBack adjust one axis of the shade area. */
export function AdjustableAxis({label, value, onChange}: AdjustableAxisProps) {
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={`${value}%`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onChange(toPercent(value + (actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT)))
      }
      style={styles.axis}
    />
  );
}

const styles = StyleSheet.create({axis: {flex: 1}});
