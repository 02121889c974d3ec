import {StyleSheet, View} from 'react-native';
import type {SliderKey} from '../../../domain/tileKeys';
import {PanelSheet} from '../../parts/PanelSheet';
import {PanelSlider} from '../../parts/PanelSlider';
import {SliderTrack} from '../../parts/SliderTrack';
import {AutoBrightnessSwitch} from './AutoBrightnessSwitch';
import {useSlider} from './useSlider';

const TRACK_HEIGHT = 56;

/** The full-width slider that a tap on its tile reveals. */
export function SliderSheet({tileKey}: {tileKey: SliderKey}) {
  const {status, inputProps, fraction} = useSlider(tileKey);
  return (
    <PanelSheet title={inputProps.label} detail={inputProps.valueText}>
      <View style={styles.row}>
        <PanelSlider {...inputProps} trackHeight={TRACK_HEIGHT} style={styles.slider}>
          <SliderTrack fraction={fraction} height={TRACK_HEIGHT} icon={status.icon} />
        </PanelSlider>
        {tileKey === 'brightness' && (
          <AutoBrightnessSwitch width={TRACK_HEIGHT} height={TRACK_HEIGHT} />
        )}
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  slider: {flex: 1},
});
