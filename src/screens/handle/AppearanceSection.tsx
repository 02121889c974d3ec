import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/RowGroup';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SliderRow} from '../../components/SliderRow';
import {
  HANDLE_SIDES,
  HANDLE_SIZES,
  MAX_EDGE_INSET_DP,
  MIN_HANDLE_OPACITY_PCT,
} from '../../domain/handle';
import {SPACING} from '../../theme/dimensions';
import {SIDE_NAMES, SIZE_NAMES} from './handleLabels';
import type {HandleEditor} from './useHandleEditor';

const SIDE_OPTIONS = HANDLE_SIDES.map(value => ({value, title: SIDE_NAMES[value]}));

const SIZE_OPTIONS = HANDLE_SIZES.map(value => ({
  value,
  title: SIZE_NAMES[value].charAt(0),
  label: SIZE_NAMES[value],
}));

const SLIDERS = [
  {field: 'positionPct', title: 'Vertical position', unit: '%', min: 0, max: 100},
  {field: 'opacityPct', title: 'Opacity', unit: '%', min: MIN_HANDLE_OPACITY_PCT, max: 100},
  {field: 'edgeInsetDp', title: 'Distance from edge', min: 0, max: MAX_EDGE_INSET_DP},
] as const;

export function AppearanceSection({config, preview, save}: HandleEditor) {
  return (
    <>
      <View style={styles.choices}>
        <View style={styles.choice}>
          <SegmentedControl
            label="Side"
            options={SIDE_OPTIONS}
            value={config.side}
            onChange={side => save({side})}
          />
        </View>
        <View style={styles.choice}>
          <SegmentedControl
            label="Size"
            options={SIZE_OPTIONS}
            value={config.size}
            onChange={size => save({size})}
          />
        </View>
      </View>
      <RowGroup footnote="If swiping the handle triggers Back, move it away from the edge.">
        {SLIDERS.map(({field, ...sliderProps}) => (
          <SliderRow
            key={field}
            {...sliderProps}
            value={config[field]}
            onChange={value => preview({[field]: value})}
            onCommit={value => save({[field]: value})}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  // Three 48 dp segments and the track's padding.
  choice: {flexGrow: 1, flexBasis: 152},
});
