import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SLIDER_INPUT_INSET, SliderInput, type SliderInputProps} from '../../components/SliderInput';
import {MIN_TOUCH_SIZE} from '../../theme/dimensions';
import {useIsPreview} from '../panelUiStore';

interface PanelSliderProps extends SliderInputProps {
  /** The drawn track. */
  children: ReactNode;
  trackHeight: number;
}

/** Lays the slider input over a drawn track, grown to a full touch target. */
export function PanelSlider({children, trackHeight, ...inputProps}: PanelSliderProps) {
  const isPreview = useIsPreview();
  const verticalOverhang = Math.max(MIN_TOUCH_SIZE - trackHeight, 0) / 2;
  // Android delivers no touch outside a view's parent, so the container itself grows.
  const overhang = {paddingVertical: verticalOverhang, marginVertical: -verticalOverhang};
  return (
    <View style={[styles.container, overhang]}>
      {children}
      {!isPreview && <SliderInput {...inputProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    zIndex: 1,
    paddingHorizontal: SLIDER_INPUT_INSET,
    marginHorizontal: -SLIDER_INPUT_INSET,
  },
});
