import * as v from 'valibot';
import {LocalDateTimeSchema} from '../fields';
import {HandleConfigSchema} from '../handle';
import {LayoutSchema} from '../layout';
import {NameSchema} from '../name';
import {ProfileSchema} from '../profile';
import {RecorderConfigSchema} from '../recorder';
import {ScheduleSchema} from '../schedule';
import {SettingsSchema} from '../settings';
import {ThemeSchema} from '../theme';
import type {UserData} from '../userData';

export const BACKUP_FORMAT = 'sidelight-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
export const MAX_LIST_LENGTH = 2_000;

/** The settings that a backup holds. Pro, the service switch and the phone's own state are not. */
export const PreferencesSchema = v.pick(SettingsSchema, [
  'activeThemeId',
  'panelPosition',
  'openAnimation',
  'appearance',
  'hapticsEnabled',
  'shortcutApps',
]);

/** Some editors and file systems decompose accents. */
const NormalizedNameSchema = v.pipe(v.string(), v.normalize('NFC'), NameSchema);

/** The pattern of `v.base64` repeats a group, which overflows the regex stack on a large image. */
const Base64Schema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check(text => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(text)),
);

/** Checks the length before the items, so that an overlong list is refused at once. */
function createListSchema<Item extends v.GenericSchema>(itemSchema: Item) {
  return v.pipe(v.array(v.unknown()), v.maxLength(MAX_LIST_LENGTH), v.array(itemSchema));
}

/** It has no field for a file path or a built-in flag, so a file can forge neither. */
export const BackupThemeSchema = v.object({
  ...v.omit(ThemeSchema, ['builtIn', 'dynamic', 'bgImageUri']).entries,
  name: NormalizedNameSchema,
  /** The index in `images`. Copies of a theme share one image. */
  imageIndex: v.nullable(v.pipe(v.number(), v.integer())),
});
export type BackupTheme = v.InferOutput<typeof BackupThemeSchema>;

export const BackupProfileSchema = v.object({
  ...v.omit(ProfileSchema, ['builtIn']).entries,
  name: NormalizedNameSchema,
});

/** The fields that every version has. */
export const BackupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

export const BackupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  savedAt: LocalDateTimeSchema,
  preferences: PreferencesSchema,
  handle: HandleConfigSchema,
  recorder: RecorderConfigSchema,
  layout: LayoutSchema,
  themes: createListSchema(BackupThemeSchema),
  profiles: createListSchema(BackupProfileSchema),
  schedules: createListSchema(ScheduleSchema),
  images: createListSchema(Base64Schema),
});
export type Backup = v.InferOutput<typeof BackupSchema>;

/** The part of the stored data that a backup holds and a restore replaces. */
export interface BackupData extends Omit<UserData, 'settings' | 'automation'> {
  preferences: Backup['preferences'];
}
