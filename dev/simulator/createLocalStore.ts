import type {KeyValueStore} from '../../src/device/KeyValueStore';

/** The entries of `localStorage` whose keys start with `prefix`. */
export function createLocalStore(prefix: string): KeyValueStore {
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
  };
}
