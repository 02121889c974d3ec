import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme/dimensions';
import {PressTarget} from './PressTarget';
import {SwitchTrack} from './SwitchTrack';
import {useHaptics} from './useHaptics';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({label, isOn, onChange}: SwitchProps) {
  const performHaptic = useHaptics();

  function toggle() {
    performHaptic('toggle');
    onChange(!isOn);
  }

  return (
    <PressTarget
      role="switch"
      label={label}
      aria-checked={isOn}
      pressedScale={0.94}
      onPress={toggle}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
