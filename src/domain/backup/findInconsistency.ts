import {BUILT_IN_PROFILES} from '../profile';
import {listThemeIds} from './backupData';
import type {Backup, BackupTheme} from './backupFormat';

const listIds = (records: readonly {id: string}[]) => records.map(({id}) => id);

const hasDuplicates = (ids: readonly string[]) => new Set(ids).size < ids.length;

function hasMatchingImage({bgType, imageIndex}: BackupTheme, images: readonly string[]): boolean {
  return imageIndex === null ? bgType !== 'image' : bgType === 'image' && imageIndex in images;
}

/** Checks what the schema cannot: ids and references. Returns a sentence for the user, or null. */
export function findInconsistency(backup: Backup): string | null {
  const {preferences, themes, profiles, schedules, images} = backup;
  if (hasDuplicates(listThemeIds(themes))) {
    return 'One of its themes has the same ID as another theme.';
  }
  if (hasDuplicates(listIds(profiles))) {
    return 'Two of its profiles have the same ID.';
  }
  if (hasDuplicates(listIds(schedules))) {
    return 'Two of its schedules have the same ID.';
  }

  const themeIds = new Set(listThemeIds(themes));
  if (!themeIds.has(preferences.activeThemeId)) {
    return 'Its active theme is missing.';
  }
  const themeWithoutImage = themes.find(theme => !hasMatchingImage(theme, images));
  if (themeWithoutImage) {
    return `The picture of the theme “${themeWithoutImage.name}” is missing or misplaced.`;
  }
  const profileWithoutTheme = profiles.find(
    ({themeId}) => themeId !== null && !themeIds.has(themeId),
  );
  if (profileWithoutTheme) {
    return `The theme of the profile “${profileWithoutTheme.name}” is missing.`;
  }
  const profileIds = new Set(listIds([...BUILT_IN_PROFILES, ...profiles]));
  if (schedules.some(({profileId}) => !profileIds.has(profileId))) {
    return 'The profile of one of its schedules is missing.';
  }
  return null;
}
