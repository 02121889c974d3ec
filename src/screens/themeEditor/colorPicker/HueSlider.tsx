import {colord} from 'colord';
import {StyleSheet, View} from 'react-native';
import {SLIDER_INPUT_INSET, SliderInput} from '../../../components/SliderInput';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../theme/dimensions';
import {ColorThumb} from './ColorThumb';
import {HorizontalGradient} from './HorizontalGradient';

const MAX_HUE = 360;

export function getPureHueColor(hue: number): string {
  return colord({h: hue, s: 100, v: 100}).toHex();
}

const SPECTRUM = ['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF', '#FF0000'];

export function HueSlider({hue, onChange}: {hue: number; onChange(hue: number): void}) {
  return (
    <View style={styles.slider}>
      <View style={styles.range}>
        <View style={styles.track}>
          <HorizontalGradient colors={SPECTRUM} />
        </View>
        <ColorThumb
          color={getPureHueColor(hue)}
          center={{left: `${(hue / MAX_HUE) * 100}%`, top: '50%'}}
        />
      </View>
      <SliderInput
        label="Hue"
        value={hue}
        valueText={`${hue} degrees`}
        min={0}
        max={MAX_HUE}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  range: {marginHorizontal: SLIDER_INPUT_INSET},
  track: {height: 14, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
