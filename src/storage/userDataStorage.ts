import * as v from 'valibot';

import type {KeyValueStore} from '../device/KeyValueStore';
import {AutomationSchema, DEFAULT_AUTOMATION} from '../domain/automation';
import {DEFAULT_LAYOUT} from '../domain/defaultLayout';
import {createId} from '../domain/fields';
import {DEFAULT_HANDLE_CONFIG, HandleConfigSchema} from '../domain/handle';
import {LayoutSchema} from '../domain/layout';
import {ProfileSchema} from '../domain/profile';
import {DEFAULT_RECORDER_CONFIG, RecorderConfigSchema} from '../domain/recorder';
import {ScheduleSchema} from '../domain/schedule';
import {DEFAULT_SETTINGS, SettingsSchema} from '../domain/settings';
import {ThemeSchema} from '../domain/theme';
import {type ListItem, sortByCreation, type UserData} from '../domain/userData';
import {type Changes, createJournaledStore, JOURNAL_KEY} from './journaledStore';
import {parseRecord, type RecordSchema, serializeRecord} from './recordFormat';

const QUARANTINE_PREFIX = 'quarantine/';
/** Marks a key until the user has seen the notice: the process that finds it may show no screen. */
const UNREPORTED_PREFIX = 'unreported/';

export interface LoadResult {
  data: UserData;
  /** The text of every record ever set aside. */
  quarantinedTexts: string[];
}

export interface UserDataStorage {
  /** Reads every record. One that is unreadable is moved under `quarantine/` and left out. */
  load(): LoadResult;
  /** Writes the records of `next` that differ from `previous`, all or nothing. */
  save(previous: UserData, next: UserData): void;
  /** Like `save`, but when storage is full the records are written with the next change. */
  saveWhenPossible(previous: UserData, next: UserData): void;
  /** The keys set aside since `acknowledgeQuarantine`, such as `layout` or `theme/abc`. */
  getQuarantinedKeys(): readonly string[];
  acknowledgeQuarantine(): void;
}

function readUserData(entries: Map<string, string>) {
  const unreadableKeys = entries.has(JOURNAL_KEY) ? [JOURNAL_KEY] : [];

  function readRecord<Value>(key: string, schema: RecordSchema<Value>): Value | null {
    const text = entries.get(key);
    if (text === undefined) {
      return null;
    }
    const value = parseRecord(schema, text);
    if (value === null) {
      unreadableKeys.push(key);
    }
    return value;
  }

  function readList<Item extends ListItem>(prefix: string, schema: RecordSchema<Item>): Item[] {
    const keys = [...entries.keys()].filter(key => key.startsWith(prefix));
    // An item under another item's key could be neither updated nor deleted.
    const createKeySchema = (key: string) =>
      v.pipe(
        schema,
        v.check(item => key === prefix + item.id),
      );
    return sortByCreation(keys.flatMap(key => readRecord(key, createKeySchema(key)) ?? []));
  }

  const data: UserData = {
    settings: readRecord('settings', SettingsSchema) ?? DEFAULT_SETTINGS,
    handle: readRecord('handle', HandleConfigSchema) ?? DEFAULT_HANDLE_CONFIG,
    recorder: readRecord('recorder', RecorderConfigSchema) ?? DEFAULT_RECORDER_CONFIG,
    layout: readRecord('layout', LayoutSchema) ?? DEFAULT_LAYOUT,
    automation: readRecord('automation', AutomationSchema) ?? DEFAULT_AUTOMATION,
    themes: readList('theme/', ThemeSchema),
    profiles: readList('profile/', ProfileSchema),
    schedules: readList('schedule/', ScheduleSchema),
  };
  return {data, unreadableKeys};
}

function findChanges(previous: UserData, next: UserData): Changes {
  const changes: Changes = {};

  function compareRecord<Value>(
    key: string,
    schema: RecordSchema<Value>,
    previousValue: Value | undefined,
    nextValue: Value,
  ) {
    if (previousValue !== nextValue) {
      changes[key] = serializeRecord(schema, nextValue);
    }
  }

  function compareList<Item extends ListItem>(
    prefix: string,
    schema: RecordSchema<Item>,
    previousItems: readonly Item[],
    nextItems: readonly Item[],
  ) {
    if (previousItems === nextItems) {
      return;
    }
    const removedItems = new Map(previousItems.map(item => [item.id, item]));
    for (const item of nextItems) {
      compareRecord(prefix + item.id, schema, removedItems.get(item.id), item);
      removedItems.delete(item.id);
    }
    for (const id of removedItems.keys()) {
      changes[prefix + id] = null;
    }
  }

  compareRecord('settings', SettingsSchema, previous.settings, next.settings);
  compareRecord('handle', HandleConfigSchema, previous.handle, next.handle);
  compareRecord('recorder', RecorderConfigSchema, previous.recorder, next.recorder);
  compareRecord('layout', LayoutSchema, previous.layout, next.layout);
  compareRecord('automation', AutomationSchema, previous.automation, next.automation);
  compareList('theme/', ThemeSchema, previous.themes, next.themes);
  compareList('profile/', ProfileSchema, previous.profiles, next.profiles);
  compareList('schedule/', ScheduleSchema, previous.schedules, next.schedules);
  return changes;
}

export function createUserDataStorage(keyValueStore: KeyValueStore): UserDataStorage {
  const store = createJournaledStore(keyValueStore);
  let quarantinedKeys: string[] = [];

  function load(): LoadResult {
    const entries = store.readEntries();
    const {data, unreadableKeys} = readUserData(entries);
    const moves: Changes = {};
    const quarantinedTexts: string[] = [];
    for (const [key, text] of entries) {
      const isUnreadable = unreadableKeys.includes(key);
      if (isUnreadable) {
        moves[`${QUARANTINE_PREFIX}${key}/${createId()}`] = text;
        moves[UNREPORTED_PREFIX + key] = key;
      }
      // An unreadable journal needs no removal: the commit of `moves` replaces it.
      if (isUnreadable && key !== JOURNAL_KEY) {
        moves[key] = null;
      }
      if (isUnreadable || key.startsWith(QUARANTINE_PREFIX)) {
        quarantinedTexts.push(text);
      }
    }
    store.commitWhenPossible(moves);
    const unreportedKeys = [...entries.keys()]
      .filter(key => key.startsWith(UNREPORTED_PREFIX))
      .map(key => key.slice(UNREPORTED_PREFIX.length));
    quarantinedKeys = [...new Set([...unreportedKeys, ...unreadableKeys])];
    return {data, quarantinedTexts};
  }

  function acknowledgeQuarantine() {
    store.commitWhenPossible(
      Object.fromEntries(quarantinedKeys.map(key => [UNREPORTED_PREFIX + key, null])),
    );
    quarantinedKeys = [];
  }

  return {
    load,
    save: (previous, next) => store.commit(findChanges(previous, next)),
    saveWhenPossible: (previous, next) => store.commitWhenPossible(findChanges(previous, next)),
    getQuarantinedKeys: () => quarantinedKeys,
    acknowledgeQuarantine,
  };
}
