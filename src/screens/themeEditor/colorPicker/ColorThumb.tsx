import {StyleSheet, View, type DimensionValue} from 'react-native';
import {RADIUS} from '../../../theme/dimensions';

const THUMB_SIZE = 26;

interface ColorThumbProps {
  color: string;
  /** Positions the thumb's center in its parent. Without it the thumb is laid out normally. */
  center?: {left: DimensionValue; top: DimensionValue};
}

/** A white ring with a dark edge, which shows on any color. */
export function ColorThumb({color, center}: ColorThumbProps) {
  return (
    <View style={[styles.thumb, center && [styles.centered, center], {backgroundColor: color}]} />
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.6)',
  },
  centered: {position: 'absolute', margin: -THUMB_SIZE / 2},
});
