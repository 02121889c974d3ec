import {ScrollView, StyleSheet, View} from 'react-native';
import {PressTarget} from '../../../components/PressTarget';
import {useColors} from '../../../theme/ColorsContext';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../theme/dimensions';
import {ColorDot} from '../ColorDot';

const SWATCHES = {
  White: '#FFFFFF',
  Black: '#000000',
  Red: '#FF5A52',
  Orange: '#FF9F0A',
  Yellow: '#FFD84D',
  Green: '#3DDC84',
  Teal: '#22D3C5',
  Blue: '#3D9BFF',
  Violet: '#A98BFF',
  Pink: '#FF7AB8',
  Cream: '#FFF3DC',
  Blush: '#FFDCE8',
  Mint: '#CFF5E7',
  Sky: '#CFE6FF',
  Navy: '#0B1E4A',
  Forest: '#0C3326',
  Plum: '#33104A',
  Wine: '#4A0A20',
  Charcoal: '#202124',
};

interface SwatchesProps {
  color: string;
  onSelect(color: string): void;
}

export function Swatches({color, onSelect}: SwatchesProps) {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Swatches"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.line}
    >
      {Object.entries(SWATCHES).map(([name, swatch]) => (
        <PressTarget
          key={name}
          role="radio"
          label={name}
          aria-checked={swatch === color}
          pressedScale={0.88}
          onPress={() => onSelect(swatch)}
          style={styles.target}
        >
          {swatch === color && <View style={[styles.ring, {borderColor: colors.accent}]} />}
          <ColorDot color={swatch} />
        </PressTarget>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  line: {paddingHorizontal: 7},
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {position: 'absolute', inset: 4, borderWidth: 2, borderRadius: RADIUS.pill},
});
