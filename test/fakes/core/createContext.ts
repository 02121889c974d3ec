import type {Observable} from '../../../src/device/Observable';
import type {PermissionKey} from '../../../src/domain/permission';
import type {Preset} from '../presets';
import {createAsyncEmitter, createSyncEmitter} from './createEmitter';

export type SavedRecords = Record<string, object>;

interface ObservableOptions {
  /** An event is due when this value changes. The default is the whole state. */
  getChangeKey?: () => unknown;
  /** A change while this is false is never reported. */
  canEmit?: () => boolean;
}

/** What every part of one fake phone shares. */
export function createContext(preset: Preset, savedRecords: SavedRecords) {
  const records: SavedRecords = {};
  const changed = createSyncEmitter();

  /** Returns a mutable record that `saveState` includes. */
  function createSavedRecord<Fields extends object>(name: string, defaults: Fields): Fields {
    const record = {...defaults, ...savedRecords[name]};
    records[name] = record;
    return record;
  }

  /** Emits whenever `publishChanges` finds that the state differs from the previous one. */
  function createObservable<State>(
    getState: () => State,
    {getChangeKey = getState, canEmit = () => true}: ObservableOptions = {},
  ): Observable<State> {
    const emitter = createAsyncEmitter<State>();
    let previousKey = JSON.stringify(getChangeKey());
    changed.subscribe(() => {
      const key = JSON.stringify(getChangeKey());
      if (key !== previousKey && canEmit()) {
        emitter.emit(getState());
      }
      previousKey = key;
    });
    return {getState: async () => getState(), subscribe: emitter.subscribe};
  }

  return {
    preset,
    apiLevel: preset.info.apiLevel,
    records,
    createSavedRecord,
    createObservable,
    /** Runs after every device call, control and timer, so modules only mutate their state. */
    publishChanges: changed.emit,
    events: {
      changed,
      grantChanged: createSyncEmitter<{key: PermissionKey; isGranted: boolean}>(),
      /** An Activity or a prompt came to the front, or the user pressed Home or Recents. */
      focusLost: createSyncEmitter(),
      screenTurnedOff: createSyncEmitter(),
      serviceStopped: createSyncEmitter<'panel-service' | 'recorder-service'>(),
      processKilled: createSyncEmitter(),
      rebooted: createSyncEmitter(),
    },
  };
}

export type PhoneContext = ReturnType<typeof createContext>;
