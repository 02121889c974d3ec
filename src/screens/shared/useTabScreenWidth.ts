import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_RAIL_WIDTH} from '../../theme/dimensions';
import {useIsLandscape} from './useIsLandscape';

/** The width that a `TabScreen` gives its children when it does not scroll them. */
export function useTabScreenWidth(): number {
  const {width} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  return width - left - right - (useIsLandscape() ? TAB_RAIL_WIDTH : 0);
}
