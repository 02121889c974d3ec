import {BlurView} from '@react-native-community/blur';
import type {BlurProps} from '../../device/views';
import {MAX_BLUR} from '../../domain/theme';

export function Blur({radius, style}: BlurProps) {
  // The native blur throws unless its radius is between 1 and 25.
  if (radius < 1) {
    return null;
  }
  return (
    <BlurView blurRadius={Math.min(radius, MAX_BLUR)} overlayColor="transparent" style={style} />
  );
}
