import {View, type ViewStyle} from 'react-native';
import type {BlurProps} from '../../../src/device/views';

export function Blur({radius, style, children}: BlurProps) {
  // react-native-web passes this CSS property through; React Native's types do not list it.
  const blurStyle = {backdropFilter: `blur(${radius}px)`} as ViewStyle;
  return (
    <View testID="blur" style={[style, blurStyle]}>
      {children}
    </View>
  );
}
