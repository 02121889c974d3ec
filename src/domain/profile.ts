import * as v from 'valibot';
import {createIntegerSchema, IdSchema, TimestampSchema} from './fields';
import {NameSchema} from './name';
import {RING_MODES} from './sound';

export const PROFILE_ICONS = [
  'home',
  'briefcase',
  'moon',
  'gamepad',
  'sun',
  'coffee',
  'book-open',
  'headphones',
  'film',
  'car',
  'plane',
  'dumbbell',
  'users',
  'heart',
  'star',
  'zap',
] as const;

export const SWITCH_CHOICES = ['on', 'off', 'leave'] as const;
export type SwitchChoice = (typeof SWITCH_CHOICES)[number];

export const ProfileSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  builtIn: v.boolean(),
  icon: v.picklist(PROFILE_ICONS),
  ringMode: v.picklist([...RING_MODES, 'leave']),
  /** The slider position in percent; null leaves the brightness. */
  brightness: v.nullable(createIntegerSchema(0, 100)),
  dnd: v.picklist(SWITCH_CHOICES),
  rotation: v.picklist(SWITCH_CHOICES),
  /** Null leaves the panel theme. */
  themeId: v.nullable(IdSchema),
  createdAt: TimestampSchema,
});
export type Profile = v.InferOutput<typeof ProfileSchema>;
