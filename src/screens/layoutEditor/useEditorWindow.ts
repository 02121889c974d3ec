import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** Below this height, or above this font scale, a whole panel would shrink its tiles under 48 dp. */
const MIN_REGULAR_HEIGHT = 720;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** A split-screen window can be wider than it is high, yet too narrow for two columns. */
const MIN_TWO_COLUMN_WIDTH = 540;

export function useEditorWindow(): {isCompact: boolean; hasTwoColumns: boolean} {
  const {width, height} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  return {
    isCompact: height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE,
    hasTwoColumns: width > height && width >= MIN_TWO_COLUMN_WIDTH,
  };
}
