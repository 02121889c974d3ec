import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';

const MIN_ONE_COLUMN_WIDTH = 328;
const MIN_TWO_COLUMN_WIDTH = 620;

/** Whether the 48 dp targets of the toolbar and the canvas need part of the gutter. */
export function useIsNarrowEditor(): boolean {
  const {width} = useSafeAreaFrame();
  return width < (useHasTwoColumns() ? MIN_TWO_COLUMN_WIDTH : MIN_ONE_COLUMN_WIDTH);
}
