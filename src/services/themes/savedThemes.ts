import type {Profile} from '../../domain/profile';
import {DEFAULT_THEME_ID, type Theme} from '../../domain/theme';
import {upsertItem} from '../../domain/userData';
import type {DataStore} from '../../store/dataStore';

/** Adds or updates one of the user's own themes. */
export function saveTheme(dataStore: DataStore, theme: Theme): void {
  dataStore.commit({themes: upsertItem(dataStore.getState().themes, theme)});
}

/** Makes `theme` the active one. A theme of the user's own is saved in the same commit. */
export function applyTheme(dataStore: DataStore, theme: Theme): void {
  const {settings, themes} = dataStore.getState();
  dataStore.commit({
    settings: {...settings, activeThemeId: theme.id},
    ...(!theme.builtIn && {themes: upsertItem(themes, theme)}),
  });
}

/**
 * Deletes `theme` and every reference to it in one commit. The returned function undoes that,
 * except for a reference that has been given another theme since.
 */
export function deleteTheme(dataStore: DataStore, theme: Theme): () => void {
  const before = dataStore.getState();
  const wasActive = before.settings.activeThemeId === theme.id;
  const linkedProfileIds = new Set(
    before.profiles.filter(({themeId}) => themeId === theme.id).map(({id}) => id),
  );
  const isLinked = (profile: Profile) => linkedProfileIds.has(profile.id);

  dataStore.commit({
    themes: before.themes.filter(({id}) => id !== theme.id),
    settings: wasActive ? {...before.settings, activeThemeId: DEFAULT_THEME_ID} : before.settings,
    profiles: before.profiles.map(profile =>
      isLinked(profile) ? {...profile, themeId: null} : profile,
    ),
  });

  return function undoDelete() {
    const {themes, settings, profiles} = dataStore.getState();
    const shouldActivate = wasActive && settings.activeThemeId === DEFAULT_THEME_ID;
    dataStore.commit({
      themes: upsertItem(themes, theme),
      settings: shouldActivate ? {...settings, activeThemeId: theme.id} : settings,
      profiles: profiles.map(profile =>
        isLinked(profile) && profile.themeId === null ? {...profile, themeId: theme.id} : profile,
      ),
    });
  };
}
