import {StyleSheet, View} from 'react-native';
import type {SliderKey} from '../../../domain/tileKeys';
import {PanelSheet} from '../../parts/PanelSheet';
import {PanelSlider} from '../../parts/PanelSlider';
import {SliderTrack} from '../../parts/SliderTrack';
import {AutoBrightnessSwitch} from './AutoBrightnessSwitch';
import {useSlider} from './useSlider';

const TRACK_HEIGHT = 56;

/** The full-width slider that a 1×1 tile reveals. */
export function SliderSheet({tileKey}: {tileKey: SliderKey}) {
  const {status, inputProps, fraction} = useSlider(tileKey);
  return (
    <PanelSheet title={inputProps.label} detail={inputProps.valueText}>
      <View style={styles.row}>
        <View style={styles.slider}>
          <PanelSlider {...inputProps} trackHeight={TRACK_HEIGHT}>
            <SliderTrack fraction={fraction} height={TRACK_HEIGHT} icon={status.icon} />
          </PanelSlider>
        </View>
        {tileKey === 'brightness' && <AutoBrightnessSwitch />}
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  slider: {flex: 1},
});
