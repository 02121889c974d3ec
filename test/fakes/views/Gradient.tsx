import {View} from 'react-native';
import type {GradientProps} from '../../../src/device/views';

export function Gradient({colors, style}: GradientProps) {
  const backgroundImage = `linear-gradient(to bottom right, ${colors.join(', ')})`;
  return <View testID="gradient" style={[style, {backgroundImage}]} />;
}
