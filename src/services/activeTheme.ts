import {useMemo} from 'react';
import type {Theme} from '../domain/theme';
import {resolveTheme} from '../domain/themes/resolveTheme';
import {useData, useDeviceState} from './hooks';
import type {Runtime} from './runtime';

export function getActiveTheme({dataStore, deviceStore}: Runtime): Theme {
  const {settings, themes} = dataStore.getState();
  return resolveTheme(settings.activeThemeId, {
    savedThemes: themes,
    wallpaperColors: deviceStore.getState().wallpaper?.colors ?? null,
    isPro: settings.isPro,
  });
}

export function useActiveTheme(): Theme {
  const [themeId, isPro, savedThemes] = useData(
    ({settings, themes}) => [settings.activeThemeId, settings.isPro, themes] as const,
  );
  const wallpaperColors = useDeviceState(snapshot => snapshot.wallpaper?.colors ?? null);
  return useMemo(
    () => resolveTheme(themeId, {savedThemes, wallpaperColors, isPro}),
    [themeId, savedThemes, wallpaperColors, isPro],
  );
}
