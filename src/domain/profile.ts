import * as v from 'valibot';
import {createIntegerSchema, IdSchema, TimestampSchema} from './fields';
import {NameSchema} from './name';
import type {PermissionKey} from './permission';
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

const SWITCH_CHOICES = ['on', 'off', 'leave'] as const;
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

export type ProfileSettings = Pick<
  Profile,
  'ringMode' | 'brightness' | 'dnd' | 'rotation' | 'themeId'
>;

export const LEAVE_ALL: ProfileSettings = {
  ringMode: 'leave',
  brightness: null,
  dnd: 'leave',
  rotation: 'leave',
  themeId: null,
};

const BUILT_IN = {...LEAVE_ALL, builtIn: true, createdAt: '1970-01-01T00:00:00.000Z'};

export const BUILT_IN_PROFILES: readonly Profile[] = [
  {
    ...BUILT_IN,
    id: 'home',
    name: 'Home',
    icon: 'home',
    ringMode: 'ring',
    brightness: 60,
    dnd: 'off',
    rotation: 'on',
  },
  {
    ...BUILT_IN,
    id: 'work',
    name: 'Work',
    icon: 'briefcase',
    ringMode: 'vibrate',
    brightness: 70,
    dnd: 'off',
    rotation: 'off',
  },
  {
    ...BUILT_IN,
    id: 'night',
    name: 'Night',
    icon: 'moon',
    ringMode: 'silent',
    brightness: 10,
    dnd: 'on',
  },
  {
    ...BUILT_IN,
    id: 'gaming',
    name: 'Gaming',
    icon: 'gamepad',
    ringMode: 'vibrate',
    brightness: 90,
    dnd: 'on',
  },
];

export function findBuiltInProfile(profileId: string): Profile | undefined {
  return BUILT_IN_PROFILES.find(({id}) => id === profileId);
}

/** `storedProfiles` is `UserData.profiles`, in which an edited built-in replaces its default. */
export function findProfile(
  storedProfiles: readonly Profile[],
  profileId: string | null,
): Profile | undefined {
  return [...storedProfiles, ...BUILT_IN_PROFILES].find(({id}) => id === profileId);
}

/** The built-in profiles as the user has edited them, then the user's own. */
export function listProfiles(storedProfiles: readonly Profile[]): Profile[] {
  return [
    ...BUILT_IN_PROFILES.map(builtIn => findProfile(storedProfiles, builtIn.id) ?? builtIn),
    ...storedProfiles.filter(({id}) => !findBuiltInProfile(id)),
  ];
}

export function haveSameSettings(first: ProfileSettings, second: ProfileSettings): boolean {
  return (
    first.ringMode === second.ringMode &&
    first.brightness === second.brightness &&
    first.dnd === second.dnd &&
    first.rotation === second.rotation &&
    first.themeId === second.themeId
  );
}

/** Any ring mode needs DND access, because leaving silent mode does. */
export function getProfilePermissions(profile: ProfileSettings): PermissionKey[] {
  const keys: PermissionKey[] = [];
  if (profile.ringMode !== 'leave' || profile.dnd !== 'leave') {
    keys.push('dndAccess');
  }
  if (profile.brightness !== null || profile.rotation !== 'leave') {
    keys.push('writeSettings');
  }
  return keys;
}

/** The message to show beside the name field, or null when `profile` can be saved. */
export function findNameError(profile: Profile, storedProfiles: readonly Profile[]): string | null {
  const result = v.safeParse(NameSchema, profile.name);
  if (!result.success) {
    return result.issues[0].message;
  }
  const isTaken = listProfiles(storedProfiles).some(
    ({id, name}) => id !== profile.id && name.toLowerCase() === result.output.toLowerCase(),
  );
  return isTaken ? 'Another profile has this name.' : null;
}
