import {createStore, type StoreApi} from 'zustand/vanilla';

/** `idle`: no alarm is needed, or this process has not set one yet. */
export type AlarmStatus = 'idle' | 'set' | 'failed';

/** The result of the last attempt to set the alarm. It is not stored, as each launch makes one. */
export type AlarmStore = StoreApi<{status: AlarmStatus}>;

export function createAlarmStore(): AlarmStore {
  return createStore<{status: AlarmStatus}>(() => ({status: 'idle'}));
}
