import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** Material's compact height class: a phone in landscape. */
const MIN_REGULAR_HEIGHT = 480;

export function useIsShortWindow(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
