import type {PermissionKey} from '../permission';
import {getProfilePermissions, listProfiles} from '../profile';
import {listRunningSchedules} from '../schedule';
import type {UserData} from '../userData';

/** What the running schedules need in order to fire on time, apply in full and report a failure. */
export function listSchedulePermissions(
  data: Pick<UserData, 'profiles' | 'schedules'>,
): PermissionKey[] {
  const profileIds = new Set(listRunningSchedules(data).map(({profileId}) => profileId));
  if (profileIds.size === 0) {
    return [];
  }
  const profileKeys = listProfiles(data.profiles)
    .filter(({id}) => profileIds.has(id))
    .flatMap(getProfilePermissions);
  return [...new Set<PermissionKey>(['exactAlarms', ...profileKeys, 'notifications'])];
}
