import type {KeyValueStore} from '../../../src/device/KeyValueStore';

export function createMemoryStore(initialValues: Record<string, string> = {}): KeyValueStore {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => {
      values.set(key, value);
    },
    remove: key => {
      values.delete(key);
    },
  };
}

/** Adds faults to `store`. A write is a `set` or a `remove`. */
export function createFakeKeyValueStore(store: KeyValueStore, killProcess: () => void) {
  let writeCount = 0;
  let fault: {atWriteCount: number; type: 'throw' | 'kill'} | null = null;

  function applyWrite(write: () => void) {
    if (!fault || writeCount < fault.atWriteCount) {
      write();
      writeCount++;
    } else if (fault.type === 'throw') {
      throw new Error('Storage is full');
    } else {
      fault = null;
      killProcess();
    }
  }

  /** The store as one process sees it: a dead process writes nothing. */
  function openStore(isAlive: () => boolean): KeyValueStore {
    return {
      getString: key => store.getString(key),
      getAllKeys: () => store.getAllKeys(),
      set: (key, value) => {
        if (isAlive()) {
          applyWrite(() => store.set(key, value));
        }
      },
      remove: key => {
        if (isAlive()) {
          applyWrite(() => store.remove(key));
        }
      },
    };
  }

  const controls = {
    getWriteCount: () => writeCount,
    getString: (key: string) => store.getString(key),
    getAllKeys: () => store.getAllKeys(),
    /** Bypasses the faults and the write count, as does `remove`. */
    set: (key: string, value: string) => store.set(key, value),
    remove: (key: string) => store.remove(key),
    /** The next `successCount` writes succeed, and every later one throws. */
    throwAfterWrites(successCount: number) {
      fault = {atWriteCount: writeCount + successCount, type: 'throw'};
    },
    /** The next `successCount` writes succeed, and the process is killed at the one after. */
    killAfterWrites(successCount: number) {
      fault = {atWriteCount: writeCount + successCount, type: 'kill'};
    },
    clearFault() {
      fault = null;
    },
  };

  return {openStore, controls};
}
