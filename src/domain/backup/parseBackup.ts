import * as v from 'valibot';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupHeaderSchema,
  BackupSchema,
  MAX_LIST_LENGTH,
} from './backupFormat';
import {findInconsistency} from './findInconsistency';

export type BackupFailure =
  | {ok: false; reason: 'empty' | 'notBackup' | 'incomplete' | 'newerVersion'}
  | {ok: false; reason: 'tooLarge'; sizeBytes: number}
  /** `detail` is a sentence for the user. */
  | {ok: false; reason: 'invalid'; detail: string};

export type ParsedBackup = {ok: true; backup: Backup} | BackupFailure;

const COMPACT_OPENING = `{"format":"${BACKUP_FORMAT}"`;
const OPENING_SEARCH_LENGTH = 200;

const JsonSchema = v.pipe(v.string(), v.parseJson());

/** For text that is not JSON. It may end even before the format's name does. */
function isBackupFragment(text: string): boolean {
  const opening = text.slice(0, OPENING_SEARCH_LENGTH).replace(/\s/g, '');
  return opening.includes(COMPACT_OPENING) || COMPACT_OPENING.startsWith(opening);
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  if (issue.type === 'max_length' && issue.requirement === MAX_LIST_LENGTH) {
    return `It has more than ${MAX_LIST_LENGTH} ${path}.`;
  }
  return `The entry “${path}” is ${issue.input === undefined ? 'missing' : 'not valid'}.`;
}

/** Validates a whole backup file. The caller checks its size, before reading it. */
export function parseBackup(fileText: string): ParsedBackup {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    return {ok: false, reason: 'empty'};
  }
  const json = v.safeParse(JsonSchema, text);
  if (!json.success) {
    return {ok: false, reason: isBackupFragment(text) ? 'incomplete' : 'notBackup'};
  }
  if (!v.is(BackupHeaderSchema, json.output)) {
    return {ok: false, reason: 'notBackup'};
  }
  const {version} = json.output;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return {ok: false, reason: 'newerVersion'};
  }
  const result = v.safeParse(BackupSchema, json.output, {abortEarly: true});
  if (!result.success) {
    return {ok: false, reason: 'invalid', detail: describeIssue(result.issues[0])};
  }
  const detail = findInconsistency(result.output);
  return detail ? {ok: false, reason: 'invalid', detail} : {ok: true, backup: result.output};
}
