import {MAX_BACKUP_MEGABYTES} from '../../../domain/backup/backupFormat';
import type {BackupFailure} from '../../../domain/backup/parseBackup';
import type {Theme} from '../../../domain/theme';

export interface BackupMessage {
  title: string;
  text: string;
}

export const READ_FAILURE: BackupMessage = {
  title: "Couldn't open that file",
  text: "If it's in cloud storage, download it to this phone and try again.",
};

export const RESTORE_FAILURE: BackupMessage = {
  title: "Couldn't restore",
  text: 'Your phone may be out of storage, or a picture in the backup may be damaged. Nothing was changed.',
};

export const SAVE_FAILURE: BackupMessage = {
  title: "Couldn't save the backup",
  text: 'Free up some storage or choose another folder, then try again.',
};

/** Rounds up, so that a size just over the limit never reads as the limit itself. */
function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / 100_000) / 10} MB`;
}

/** Why a file cannot be restored. */
export function describeRefusedFile(failure: BackupFailure): BackupMessage {
  switch (failure.reason) {
    case 'empty':
      return {
        title: 'That file is empty',
        text: 'It may not have finished saving or downloading. Try another copy.',
      };
    case 'notBackup':
      return {
        title: "That isn't a Sidelight backup",
        text: 'Look for a file whose name starts with “sidelight-backup”. If you edited it, save it as UTF-8.',
      };
    case 'incomplete':
      return {
        title: 'That backup is incomplete',
        text: 'Part of the file is cut off or broken. Download or copy it again.',
      };
    case 'newerVersion':
      return {
        title: 'That backup is from a newer Sidelight',
        text: 'Update Sidelight, then restore it.',
      };
    case 'tooLarge':
      return {
        title: 'That file is too large',
        text: `It is ${formatMegabytes(failure.sizeBytes)}, and a backup is ${MAX_BACKUP_MEGABYTES} MB at most.`,
      };
    case 'invalid':
      return {title: 'That backup is damaged', text: `${failure.detail} Nothing was changed.`};
  }
}

/** Why the stored data cannot become a backup. */
export function describeRefusedData(failure: BackupFailure): BackupMessage {
  if (failure.reason === 'tooLarge') {
    return {
      title: 'Too much for one backup',
      text: `It would be ${formatMegabytes(failure.sizeBytes)}, and the limit is ${MAX_BACKUP_MEGABYTES} MB. Delete a few themes that have a picture, then try again.`,
    };
  }
  return failure.reason === 'invalid' ? {...SAVE_FAILURE, text: failure.detail} : SAVE_FAILURE;
}

export function describeMissingImages(themes: readonly Theme[]): BackupMessage {
  const names = themes.map(({name}) => `“${name}”`).join(', ');
  return {
    title:
      themes.length === 1 ? 'Saved without 1 picture' : `Saved without ${themes.length} pictures`,
    text: `The picture for ${names} is missing from this phone, so the backup has a plain color in its place.`,
  };
}
