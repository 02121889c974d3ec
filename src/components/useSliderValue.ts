import {useState} from 'react';
import type {SliderInputProps} from './SliderInput';

type SliderValue = Required<Pick<SliderInputProps, 'value' | 'onChange' | 'onCommit'>>;

/** Follows the finger during a drag, and `value` otherwise. */
export function useSliderValue({value, onChange, onCommit}: SliderValue): SliderValue {
  const [dragValue, setDragValue] = useState<number | null>(null);
  return {
    value: dragValue ?? value,
    onChange(nextValue) {
      setDragValue(nextValue);
      onChange(nextValue);
    },
    onCommit(finalValue) {
      setDragValue(null);
      onCommit(finalValue);
    },
  };
}
