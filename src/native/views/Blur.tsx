import {BlurView} from '@react-native-community/blur';
import type {BlurProps} from '../../device/views';
import {MAX_BLUR} from '../../domain/theme';

export function Blur({radius, style, children}: BlurProps) {
  // The native blur throws unless its radius is between 1 and 25.
  const blurRadius = Math.min(Math.max(radius, 1), MAX_BLUR);
  return (
    <BlurView
      enabled={radius >= 1}
      blurRadius={blurRadius}
      overlayColor="transparent"
      style={style}
    >
      {children}
    </BlurView>
  );
}
