import * as v from 'valibot';
import type {KeyValueStore} from '../device/KeyValueStore';

/** The new text of each key; null removes the key. */
export type Changes = Record<string, string | null>;

export const JOURNAL_KEY = 'journal';

const JournalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.nullable(v.string())),
);

export interface JournaledStore {
  /** Every entry as committed. An unreadable journal is among them, under `JOURNAL_KEY`. */
  readEntries(): Map<string, string>;
  /** Stores all of `changes`, or throws and stores none. */
  commit(changes: Changes): void;
  /** Stores `changes` now if storage allows, and otherwise together with the next commit. */
  commitWhenPossible(changes: Changes): void;
}

/**
 * Makes a change to several keys atomic: one write puts the whole change in a journal, which is
 * then copied to its keys and removed. A journal found at start-up is a change to complete.
 */
export function createJournaledStore(keyValueStore: KeyValueStore): JournaledStore {
  const journal = v.safeParse(JournalSchema, keyValueStore.getString(JOURNAL_KEY));
  let unappliedChanges: Changes = journal.success ? journal.output : {};

  function applyChanges(changes: Changes) {
    for (const [key, text] of Object.entries(changes)) {
      if (text === null) {
        keyValueStore.remove(key);
      } else {
        keyValueStore.set(key, text);
      }
    }
  }

  function commit(changes: Changes) {
    const allChanges = {...unappliedChanges, ...changes};
    if (Object.keys(unappliedChanges).length === 0 && Object.keys(changes).length <= 1) {
      applyChanges(changes);
      return;
    }
    keyValueStore.set(JOURNAL_KEY, JSON.stringify(allChanges));
    unappliedChanges = allChanges;
    try {
      applyChanges(allChanges);
      keyValueStore.remove(JOURNAL_KEY);
      unappliedChanges = {};
    } catch {
      // The journal holds the change, so it is committed. The next commit or start applies it.
    }
  }

  function commitWhenPossible(changes: Changes) {
    unappliedChanges = {...unappliedChanges, ...changes};
    try {
      commit({});
    } catch {
      // The changes stay in unappliedChanges.
    }
  }

  function readEntries() {
    const entries = new Map<string, string>();
    for (const key of [...keyValueStore.getAllKeys(), ...Object.keys(unappliedChanges)]) {
      const text = key in unappliedChanges ? unappliedChanges[key] : keyValueStore.getString(key);
      if (typeof text === 'string') {
        entries.set(key, text);
      }
    }
    if (journal.success) {
      entries.delete(JOURNAL_KEY);
    }
    return entries;
  }

  return {readEntries, commit, commitWhenPossible};
}
