import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import type {Automation} from '../../domain/automation';
import {
  findBuiltInProfile,
  findProfile,
  haveSameSettings,
  type Profile,
  ProfileSchema,
} from '../../domain/profile';
import type {Schedule} from '../../domain/schedule';
import {upsertItem} from '../../domain/userData';
import type {Runtime} from '../runtime';

/**
 * Commit this as `automation` together with any change of `schedules`, so that no past occurrence
 * of the new schedules is applied. `startAutomationSync` then sets the alarm.
 */
export function getAutomationAfterEdit({dataStore, deviceStore}: Runtime): Automation {
  return {
    ...dataStore.getState().automation,
    lastHandledAt: deviceStore.getState().clock?.localDateTime ?? null,
    lastOccurrence: null,
    lastFailure: null,
  };
}

/** Replaces the stored profile and schedules of `profileId`. A null `profile` removes it. */
function commitProfile(
  runtime: Runtime,
  profileId: string,
  profile: Profile | null,
  profileSchedules: readonly Schedule[],
): void {
  const {profiles, schedules, settings, automation} = runtime.dataStore.getState();
  const previous = findProfile(profiles, profileId);
  const isUnchanged = profile && previous && haveSameSettings(profile, previous);
  // The phone holds the settings from before the edit, so the profile is no longer the active one.
  const isDeactivated = settings.activeProfileId === profileId && !isUnchanged;
  const isFailureStale = automation.lastFailure?.profileId === profileId && !isUnchanged;
  const isStored = profile !== null && !isEqual(profile, findBuiltInProfile(profileId));
  runtime.dataStore.commit({
    profiles: isStored
      ? upsertItem(profiles, profile)
      : profiles.filter(({id}) => id !== profileId),
    schedules: [...schedules.filter(other => other.profileId !== profileId), ...profileSchedules],
    settings: isDeactivated ? {...settings, activeProfileId: null} : settings,
    automation: {
      ...getAutomationAfterEdit(runtime),
      lastFailure: isFailureStale ? null : automation.lastFailure,
    },
  });
}

/** Stores `profile` with exactly `schedules`. Throws, and changes nothing, when that fails. */
export function saveProfile(
  runtime: Runtime,
  profile: Profile,
  schedules: readonly Schedule[],
): void {
  commitProfile(runtime, profile.id, v.parse(ProfileSchema, profile), schedules);
}

/** Deletes one of the user's own profiles with its schedules, and returns the function that undoes it. */
export function deleteProfile(runtime: Runtime, profile: Profile): () => void {
  if (findBuiltInProfile(profile.id)) {
    throw new Error(`Profile "${profile.id}" is built in and cannot be deleted`);
  }
  const schedules = runtime.dataStore
    .getState()
    .schedules.filter(({profileId}) => profileId === profile.id);
  commitProfile(runtime, profile.id, null, []);
  return () => saveProfile(runtime, profile, schedules);
}
