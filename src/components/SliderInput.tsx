import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHaptics} from './useHaptics';

export interface SliderInputProps {
  label: string;
  value: number;
  /** The value as TalkBack reads it. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  isDisabled?: boolean;
  /** Called for each step of a drag. */
  onChange(value: number): void;
  /** Called when a drag ends and after each TalkBack adjustment: the time to persist. */
  onCommit?: (value: number) => void;
}

/** Android insets a SeekBar's range by this much at each end; a drawn track must match it. */
export const SLIDER_INPUT_INSET = 16;

/** On Android, `true` stops the scroll views around the responder from taking over its touch. */
function blockNativeResponder() {
  return true;
}

/** An invisible slider that fills its parent and takes touch and TalkBack input for a drawn track. */
export function SliderInput({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  isDisabled = false,
  onChange,
  onCommit,
}: SliderInputProps) {
  const performHaptic = useHaptics();
  const isDragging = useRef(false);

  function handleValueChange(nextValue: number) {
    if (nextValue === min || nextValue === max) {
      performHaptic('tick');
    }
    onChange(nextValue);
    // A TalkBack or keyboard adjustment fires no sliding events.
    if (!isDragging.current) {
      onCommit?.(nextValue);
    }
  }

  function handleSlidingComplete(finalValue: number) {
    isDragging.current = false;
    onCommit?.(finalValue);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.target]}>
      <Slider
        accessible
        role="slider"
        accessibilityLabel={label}
        accessibilityValue={{text: valueText}}
        aria-valuenow={value}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        onSlidingStart={() => (isDragging.current = true)}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        onResponderGrant={blockNativeResponder}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', overflow: 'hidden'},
  // The library keeps its SeekBar about 20 dp high whatever the style says, so only a transform
  // stretches the touch area. TalkBack skips a view whose opacity is exactly 0.
  slider: {transform: [{scaleY: 4}], opacity: 0.001},
});
