import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {createId} from '../../../domain/fields';
import {findProfile, LEAVE_ALL, type Profile} from '../../../domain/profile';
import {createLatestTimestamp, type Schedule} from '../../../domain/schedule';
import type {UserData} from '../../../domain/userData';
import {useRuntime} from '../../../services/hooks';

function loadDraft({profiles, schedules}: UserData, profileId: string | undefined) {
  const saved = findProfile(profiles, profileId ?? null);
  const profile: Profile = saved ?? {
    ...LEAVE_ALL,
    id: createId(),
    name: '',
    builtIn: false,
    icon: 'star',
    createdAt: createLatestTimestamp(profiles, Date.now()),
  };
  return {saved, profile, schedules: schedules.filter(other => other.profileId === profile.id)};
}

/** The editor's unsaved copy of a profile and its schedules. Without `profileId` it is a new one. */
export function useProfileDraft(profileId: string | undefined) {
  const {dataStore} = useRuntime();
  const [initial] = useState(() => loadDraft(dataStore.getState(), profileId));
  const [profile, setProfile] = useState(initial.profile);
  const [schedules, setSchedules] = useState<readonly Schedule[]>(initial.schedules);

  return {
    /** Undefined for a new profile. */
    savedProfile: initial.saved,
    profile,
    schedules,
    hasChanges: !isEqual(profile, initial.profile) || !isEqual(schedules, initial.schedules),
    changeProfile: (changes: Partial<Profile>) => setProfile(current => ({...current, ...changes})),
    setSchedules,
  };
}
