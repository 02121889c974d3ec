import type {Theme} from '../domain/theme';
import {useDeviceState} from '../services/hooks';

export function useHasWindowBlur(theme: Theme): boolean {
  const isEnabled = useDeviceState(({overlay}) => overlay?.isWindowBlurEnabled ?? false);
  return isEnabled && theme.blur > 0;
}
