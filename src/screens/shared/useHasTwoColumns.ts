import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useIsLandscape} from './useIsLandscape';

/** A split-screen window can be wider than it is high, yet too narrow for two columns. */
const MIN_WIDTH = 540;

/** Whether an editor shows its controls beside its preview. */
export function useHasTwoColumns(): boolean {
  const {width} = useSafeAreaFrame();
  return useIsLandscape() && width >= MIN_WIDTH;
}
