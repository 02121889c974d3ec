import type {PickedDocument} from '../../device/Documents';
import {MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {parseBackup, type ParsedBackup} from '../../domain/backup/parseBackup';
import type {Runtime} from '../runtime';

/** Rejects when Android cannot read the document. An oversized one is never read. */
export async function readBackupFile(
  {device}: Runtime,
  {uri, sizeBytes}: PickedDocument,
): Promise<ParsedBackup> {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    return {ok: false, reason: 'tooLarge', sizeBytes};
  }
  return parseBackup(await device.documents.readText(uri));
}
