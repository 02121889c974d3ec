import {selectBackupData, toBackupData} from '../../domain/backup/backupData';
import type {Backup, BackupData} from '../../domain/backup/backupFormat';
import {findProfile, haveSameSettings} from '../../domain/profile';
import {getAutomationAfterEdit} from '../profiles/editProfiles';
import type {Runtime} from '../runtime';
import {storeImage} from '../themes/themeImages';

/** Commits `data`, or throws and changes nothing. */
function replaceData(runtime: Runtime, {preferences, ...records}: BackupData): void {
  const {settings, profiles} = runtime.dataStore.getState();
  const activeProfile = findProfile(profiles, settings.activeProfileId);
  const replacement = findProfile(records.profiles, settings.activeProfileId);
  const isStillActive =
    activeProfile && replacement && haveSameSettings(activeProfile, replacement);
  runtime.dataStore.commit({
    ...records,
    settings: {
      ...settings,
      ...preferences,
      activeLayoutId: records.layout.id,
      activeProfileId: isStillActive ? settings.activeProfileId : null,
    },
    automation: getAutomationAfterEdit(runtime),
  });
}

/**
 * Replaces the stored data with `backup`, all or nothing, and resolves with the function that
 * undoes it. The replaced themes' images stay until the next launch, for that function.
 */
export async function restoreBackup(runtime: Runtime, backup: Backup): Promise<() => void> {
  const {themeImages} = runtime.device;
  const usedIndexes = new Set(backup.themes.map(({imageIndex}) => imageIndex));
  const imageUris = new Map<number, string>();
  try {
    for (const [index, base64] of backup.images.entries()) {
      if (usedIndexes.has(index)) {
        imageUris.set(index, await storeImage(runtime, base64));
      }
    }
    const previousData = selectBackupData(runtime.dataStore.getState());
    replaceData(runtime, toBackupData(backup, imageUris));
    return () => replaceData(runtime, previousData);
  } catch (error) {
    await Promise.allSettled([...imageUris.values()].map(uri => themeImages.deleteImage(uri)));
    throw error;
  }
}
