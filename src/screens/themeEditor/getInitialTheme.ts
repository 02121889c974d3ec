import type {Theme} from '../../domain/theme';
import {findTheme} from '../../domain/themes/resolveTheme';
import {createSavedTheme} from '../../domain/themes/sharedTheme';
import {getActiveTheme} from '../../services/activeTheme';
import type {Runtime} from '../../services/runtime';
import type {StackParamList} from '../routes';

/** The theme that the editor opens with. An imported or a new theme is not stored yet. */
export function getInitialTheme(
  runtime: Runtime,
  {themeId, importedTheme}: StackParamList['ThemeEditor'],
): Theme {
  const savedThemes = runtime.dataStore.getState().themes;
  const wallpaperColors = runtime.deviceStore.getState().wallpaper?.colors ?? null;
  const existingTheme = themeId && findTheme(themeId, {savedThemes, wallpaperColors});
  if (existingTheme) {
    return existingTheme;
  }
  const source = importedTheme ?? {...getActiveTheme(runtime), name: 'New theme'};
  return createSavedTheme(source, new Date().toISOString());
}
