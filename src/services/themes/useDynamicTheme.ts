import {useMemo} from 'react';
import type {Theme} from '../../domain/theme';
import {createDynamicTheme} from '../../domain/themes/createDynamicTheme';
import {useDeviceState} from '../hooks';

export function useDynamicTheme(): Theme {
  const wallpaperColors = useDeviceState(({wallpaper}) => wallpaper?.colors ?? null);
  return useMemo(() => createDynamicTheme(wallpaperColors), [wallpaperColors]);
}
