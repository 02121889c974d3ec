import * as v from 'valibot';
import {BUILT_IN_THEMES} from '../builtInThemes';
import {packTiles} from '../packTiles';
import {findBuiltInProfile, listProfiles} from '../profile';
import {DEFAULT_THEME_ID, DYNAMIC_THEME_ID, type Theme} from '../theme';
import {TILE_CATALOG} from '../tileCatalog';
import type {UserData} from '../userData';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupData,
  BackupProfileSchema,
  type BackupTheme,
  BackupThemeSchema,
  PreferencesSchema,
} from './backupFormat';

/** The ids of the app's own themes, then those of `savedThemes`. */
export function listThemeIds(savedThemes: readonly {id: string}[]): string[] {
  return [DYNAMIC_THEME_ID, ...[...BUILT_IN_THEMES, ...savedThemes].map(({id}) => id)];
}

export function selectBackupData(data: UserData): BackupData {
  const {settings, handle, recorder, layout, themes, profiles, schedules} = data;
  const preferences = v.parse(PreferencesSchema, settings);
  return {preferences, handle, recorder, layout, themes, profiles, schedules};
}

/** A theme whose image is not among `imageUris` keeps that image's dominant color. */
function toBackupTheme(theme: Theme, imageUris: readonly string[]): BackupTheme {
  if (theme.bgType !== 'image') {
    return v.parse(BackupThemeSchema, {...theme, imageIndex: null});
  }
  const imageIndex = imageUris.findIndex(uri => uri === theme.bgImageUri);
  const background = imageIndex < 0 ? {bgType: 'color', imageIndex: null} : {imageIndex};
  return v.parse(BackupThemeSchema, {...theme, ...background});
}

/**
 * `images` maps a URI to its base64 content. Stored data can refer to a theme or a profile that was
 * deleted or set aside, which `parseBackup` refuses, so those references are dropped.
 */
export function createBackup(
  data: BackupData,
  images: ReadonlyMap<string, string>,
  savedAt: string,
): Backup {
  const imageUris = [...images.keys()];
  const themeIds = new Set(listThemeIds(data.themes));
  const profileIds = new Set(listProfiles(data.profiles).map(({id}) => id));
  const keepIfKnown = (id: string | null) => (id !== null && themeIds.has(id) ? id : null);
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt,
    preferences: {
      ...data.preferences,
      activeThemeId: keepIfKnown(data.preferences.activeThemeId) ?? DEFAULT_THEME_ID,
    },
    handle: data.handle,
    recorder: data.recorder,
    layout: data.layout,
    themes: data.themes.map(theme => toBackupTheme(theme, imageUris)),
    profiles: data.profiles.map(profile =>
      v.parse(BackupProfileSchema, {...profile, themeId: keepIfKnown(profile.themeId)}),
    ),
    schedules: data.schedules.filter(({profileId}) => profileIds.has(profileId)),
    images: [...images.values()],
  };
}

/** `imageUris` maps an index in `backup.images` to its stored copy. Derived fields are recomputed. */
export function toBackupData(backup: Backup, imageUris: ReadonlyMap<number, string>): BackupData {
  const {preferences, handle, recorder, layout, schedules} = backup;
  const tiles = layout.tiles.map(tile => ({...tile, kind: TILE_CATALOG[tile.key].kind}));
  return {
    preferences,
    handle,
    recorder,
    layout: {...layout, tiles: packTiles(tiles, layout)},
    themes: backup.themes.map(({imageIndex, ...fields}) => ({
      ...fields,
      builtIn: false,
      dynamic: false,
      bgImageUri: imageIndex === null ? null : (imageUris.get(imageIndex) ?? null),
    })),
    profiles: backup.profiles.map(profile => ({
      ...profile,
      builtIn: findBuiltInProfile(profile.id) !== undefined,
    })),
    schedules,
  };
}
