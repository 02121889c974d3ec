import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Settings} from '../domain/settings';
import {sortByCreation, type UserData} from '../domain/userData';
import type {UserDataStorage} from '../storage/userDataStorage';

export interface DataStore extends Pick<
  StoreApi<UserData>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Stores `changes` all or nothing. When it throws, neither storage nor the state has changed. */
  commit(changes: Partial<UserData>): void;
  updateSettings(changes: Partial<Settings>): void;
  /** For a setting that records a fact about the phone: the state changes even with full storage. */
  updateSettingsWhenPossible(changes: Partial<Settings>): void;
}

export function createDataStore(storage: UserDataStorage, initialData: UserData): DataStore {
  const {getState, getInitialState, setState, subscribe} = createStore(() => initialData);

  function commit(changes: Partial<UserData>) {
    const next = {...getState(), ...changes};
    if (changes.themes) {
      next.themes = sortByCreation(changes.themes);
    }
    if (changes.profiles) {
      next.profiles = sortByCreation(changes.profiles);
    }
    if (changes.schedules) {
      next.schedules = sortByCreation(changes.schedules);
    }
    storage.save(getState(), next);
    setState(next);
  }

  function updateSettings(changes: Partial<Settings>) {
    commit({settings: {...getState().settings, ...changes}});
  }

  function updateSettingsWhenPossible(changes: Partial<Settings>) {
    const next = {...getState(), settings: {...getState().settings, ...changes}};
    storage.saveWhenPossible(getState(), next);
    setState(next);
  }

  return {getState, getInitialState, subscribe, commit, updateSettings, updateSettingsWhenPossible};
}
