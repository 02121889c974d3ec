import type {Device, DeviceInfo} from '../../src/device/Device';
import type {KeyValueStore} from '../../src/device/KeyValueStore';
import type {ActivityViews} from '../../src/device/views';
import type {SavedRecords} from './core/createContext';
import {createAsyncEmitter} from './core/createEmitter';
import {createFaults} from './core/createFaults';
import {createProcess, type DeviceCall} from './core/createProcess';
import {isQuery, wrapMethods} from './core/wrapMethods';
import {createFakeModules, selectParts} from './createFakeModules';
import {createFakeKeyValueStore, createMemoryStore} from './modules/keyValueStore';
import {PRESETS, type PresetName} from './presets';
import {createPanelWindow} from './system/createPanelWindow';
import {createSystem} from './system/createSystem';
import {Blur} from './views/Blur';
import {createQrCamera} from './views/createQrCamera';
import {Gradient} from './views/Gradient';

export interface FakePhoneOptions {
  preset?: PresetName;
  info?: Partial<DeviceInfo>;
  keyValueStore?: KeyValueStore;
  /** A result of `saveState`. It is ignored when it came from another preset. */
  savedState?: string | null;
}

/**
 * A phone with a fresh install of the app in the foreground. `device` is what the app sees. The
 * controls, grouped by module name, are synchronous and act as the user or Android would; the
 * events that they cause reach the app in a microtask.
 */
export function createFakePhone({
  preset = 'pixel-36',
  info: infoOverrides,
  keyValueStore = createMemoryStore(),
  savedState,
}: FakePhoneOptions = {}) {
  const info = {...PRESETS[preset].info, ...infoOverrides};
  const recordsByPreset: Record<string, SavedRecords> = JSON.parse(savedState ?? '{}');
  const system = createSystem({...PRESETS[preset], info}, recordsByPreset[preset] ?? {});
  const panel = createPanelWindow(system);
  const fakes = createFakeModules(system, panel);
  const storage = createFakeKeyValueStore(keyValueStore, killProcess);
  const faults = createFaults();
  const changes = createAsyncEmitter();
  const activityViews: ActivityViews = {Blur, QrCamera: createQrCamera(fakes.qrCodes.openCamera)};
  let calls: DeviceCall[] = [];
  let revision = 0;
  let current = startProcess();

  function startProcess() {
    const process = createProcess(system, selectParts(fakes, 'module'), faults, call =>
      calls.push(call),
    );
    const device: Device = {
      ...process.modules,
      info,
      keyValueStore: storage.openStore(process.isAlive),
      views: {Gradient},
    };
    return {process, device};
  }

  function killProcess() {
    current.process.kill();
    current = startProcess();
    system.events.processKilled.emit();
    system.publishChanges();
  }

  /** Back goes to a prompt, then to the panel, and otherwise finishes the foreground Activity. */
  function pressBack() {
    const prompt = system.prompts.controls.getCurrent();
    if (prompt) {
      prompt.dismiss();
    } else if (panel.getPhase() !== 'closed') {
      panel.startClose();
    } else {
      system.screen.finishForeground();
    }
  }

  system.events.changed.subscribe(() => {
    revision++;
    changes.emit();
  });

  const controls = wrapMethods(
    {
      ...selectParts(fakes, 'controls'),
      screen: {...system.screen.controls, pressBack},
      prompts: system.prompts.controls,
      gallery: system.gallery.controls,
    },
    (method, _moduleName, methodName) =>
      (...args) => {
        const result = method(...args);
        if (!isQuery(methodName)) {
          system.publishChanges();
        }
        return result;
      },
  );

  return {
    ...controls,
    /** The device of the current process. `killProcess` and `reboot` replace it. */
    get device() {
      return current.device;
    },
    activityViews,
    preset,
    keyValueStore: storage.controls,
    faults: faults.controls,
    killProcess,
    /** Resolves once the boot's headless task has ended. The phone is off for `offMinutes`. */
    async reboot({offMinutes = 0} = {}) {
      killProcess();
      system.events.rebooted.emit();
      await controls.clock.advanceMinutes(offMinutes);
      await system.headless.run({type: 'restart'});
    },
    setHeadlessTask: system.headless.setTask,
    waitForHeadlessTasks: system.headless.waitForTasks,
    /** The device calls so far, subscriptions aside, optionally of one module or method. */
    getCalls: (moduleName?: string, methodName?: string) =>
      calls.filter(
        call =>
          call.moduleName === (moduleName ?? call.moduleName) &&
          call.methodName === (methodName ?? call.methodName),
      ),
    clearCalls() {
      calls = [];
    },
    getListenerCount: () => current.process.getListenerCount(),
    /** Calls `listener` after any change. It survives `killProcess`. */
    subscribe: changes.subscribe,
    /** Grows with every change: a snapshot for `useSyncExternalStore`. */
    getRevision: () => revision,
    /** The grants, the phone's settings and its files as JSON. The app's store is not included. */
    saveState: () => JSON.stringify({[preset]: system.records}),
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
