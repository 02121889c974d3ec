import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** At font scale 1. */
const MIN_TALL_HEIGHT = 600;

/** Whether there is height to spare for what the user does not need, at the current font scale. */
export function useIsTallWindow(): boolean {
  const {fontScale} = useWindowDimensions();
  return useSafeAreaFrame().height >= MIN_TALL_HEIGHT * fontScale;
}
