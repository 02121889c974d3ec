import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {SLIDER_INPUT_INSET, SliderInput, type SliderInputProps} from '../../components/SliderInput';
import {MIN_TOUCH_SIZE} from '../../theme/dimensions';
import {useIsPreview} from '../panelUiStore';

interface PanelSliderProps extends SliderInputProps {
  /** The drawn track. */
  children: ReactNode;
  trackHeight: number;
  style?: StyleProp<ViewStyle>;
}

/** Lays the slider input over a drawn track. The target is as wide as the track and 48 dp high. */
export function PanelSlider({children, trackHeight, style, ...inputProps}: PanelSliderProps) {
  const isPreview = useIsPreview();
  const verticalOverhang = Math.max(MIN_TOUCH_SIZE - trackHeight, 0) / 2;
  // Android delivers no touch outside a view's parent, so the container itself grows.
  const overhang = {paddingVertical: verticalOverhang, marginVertical: -verticalOverhang};
  return (
    <View style={[styles.container, overhang, style]}>
      {children}
      {!isPreview && (
        <View style={styles.input}>
          <SliderInput {...inputProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The clip keeps the input's insets from covering the controls beside the track.
  container: {zIndex: 1, overflow: 'hidden'},
  input: {...StyleSheet.absoluteFill, left: -SLIDER_INPUT_INSET, right: -SLIDER_INPUT_INSET},
});
