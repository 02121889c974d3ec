import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** Follows the app's own window, so a short split-screen window counts too. */
export function useIsLandscape(): boolean {
  const {width, height} = useSafeAreaFrame();
  return width > height;
}
