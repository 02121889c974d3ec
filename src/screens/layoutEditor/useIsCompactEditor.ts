import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useHasLargeText} from '../../components/useHasLargeText';

const MIN_REGULAR_HEIGHT = 760;

/** Whether the whole panel, between all the controls, would shrink its tiles below 48 dp. */
export function useIsCompactEditor(): boolean {
  const {height} = useSafeAreaFrame();
  return useHasLargeText() || height < MIN_REGULAR_HEIGHT;
}
