import {utf8} from '@scure/base';
import {createBackup, selectBackupData} from '../../domain/backup/backupData';
import {BACKUP_FORMAT, MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {type BackupFailure, parseBackup} from '../../domain/backup/parseBackup';
import type {Theme} from '../../domain/theme';
import type {Runtime} from '../runtime';

export interface BackupFile {
  name: string;
  text: string;
  /** The themes that are in the file without their image, which could not be read. */
  themesWithoutImage: Theme[];
}

/** Maps the URI of each readable image to its base64 content. */
async function readImages({device}: Runtime, themes: readonly Theme[]) {
  const images = new Map<string, string>();
  for (const uri of new Set(themes.flatMap(({bgImageUri}) => bgImageUri ?? []))) {
    const base64 = await device.themeImages.readBase64(uri).catch(() => null);
    if (base64) {
      images.set(uri, base64);
    }
  }
  return images;
}

/** Gives a failure in place of any file that a restore would refuse. */
export async function createBackupFile(
  runtime: Runtime,
): Promise<{ok: true; file: BackupFile} | BackupFailure> {
  const {localDateTime} = await runtime.mirrors.clock.readFresh();
  const data = selectBackupData(runtime.dataStore.getState());
  const imageThemes = data.themes.filter(({bgType}) => bgType === 'image');
  const images = await readImages(runtime, imageThemes);
  const text = `${JSON.stringify(createBackup(data, images, localDateTime), null, 2)}\n`;

  const sizeBytes = utf8.decode(text).length;
  if (sizeBytes > MAX_BACKUP_BYTES) {
    return {ok: false, reason: 'tooLarge', sizeBytes};
  }
  const parsed = parseBackup(text);
  if (!parsed.ok) {
    return parsed;
  }
  const name = `${BACKUP_FORMAT}-${localDateTime.slice(0, 10)}.json`;
  const themesWithoutImage = imageThemes.filter(
    ({bgImageUri}) => bgImageUri === null || !images.has(bgImageUri),
  );
  return {ok: true, file: {name, text, themesWithoutImage}};
}
