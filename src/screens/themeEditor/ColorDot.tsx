import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/ColorsContext';
import {RADIUS} from '../../theme/dimensions';

/** Its edge keeps a color visible on a surface of the same color. */
export function ColorDot({color}: {color: string}) {
  const colors = useColors();
  return <View style={[styles.dot, {backgroundColor: color, borderColor: colors.outline}]} />;
}

const styles = StyleSheet.create({
  dot: {width: 30, height: 30, borderRadius: RADIUS.pill, borderWidth: StyleSheet.hairlineWidth},
});
