import {createStore, type StoreApi} from 'zustand';
import {enablePanel} from '../../src/services/panelService';
import {runHeadlessTask} from '../../src/services/runHeadlessTask';
import type {Runtime} from '../../src/services/runtime';
import {startRuntime} from '../../src/services/startRuntime';
import {createFakePhone, type FakePhone} from '../../test/fakes/createFakePhone';
import type {PreviewOptions} from '../previewOptions';
import {createLocalStore} from './createLocalStore';
import {installBackHandler} from './installBackHandler';
import {installFontScale} from './installFontScale';
import {installKeyboard} from './installKeyboard';

const CLOCK_TICK_MS = 200;

export interface Simulator {
  phone: FakePhone;
  /** The runtime of the app's current process. A kill or a reboot replaces it. */
  readonly runtime: Runtime;
  readonly processId: number;
  shadeStore: StoreApi<{isOpen: boolean}>;
  pressBack(): void;
  pressHome(): void;
  /** Stops saving and deletes the data of every preset. The page must be reloaded afterwards. */
  eraseData(): void;
}

declare global {
  interface Window {
    sidelight?: Simulator;
  }
}

function startClock(phone: FakePhone) {
  let previousMs = Date.now();
  setInterval(() => {
    const nowMs = Date.now();
    phone.clock.advanceMilliseconds(nowMs - previousMs);
    previousMs = nowMs;
  }, CLOCK_TICK_MS);
}

async function applyScenario({phone, runtime}: Simulator, scenario: 'ready' | 'panel') {
  phone.permissions.grantAll();
  phone.media.startPlayback();
  await enablePanel(runtime);
  if (scenario === 'panel') {
    phone.screen.pressHome();
    phone.overlay.swipeHandle();
  }
}

/** Runs the app on a fake phone. Each preset is a separate phone with its own saved data. */
export async function startSimulator(options: PreviewOptions): Promise<Simulator> {
  const {preset, scenario, isClockFrozen, fontScale, hasKeyboard} = options;
  const phoneStateKey = `${preset}/phone`;
  const phone = createFakePhone({
    preset,
    keyValueStore: createLocalStore(`${preset}/app/`),
    savedState: localStorage.getItem(phoneStateKey),
  });
  const stopSaving = phone.subscribe(() => localStorage.setItem(phoneStateKey, phone.saveState()));
  const sendBackToApp = installBackHandler();
  if (fontScale !== 1) {
    installFontScale(fontScale);
  }
  if (hasKeyboard) {
    installKeyboard();
  }
  const shadeStore = createStore(() => ({isOpen: false}));

  let process = {id: 1, device: phone.device, runtime: startRuntime(phone.device)};
  function getProcess() {
    if (process.device !== phone.device) {
      process.runtime.stop();
      process = {id: process.id + 1, device: phone.device, runtime: startRuntime(phone.device)};
    }
    return process;
  }

  const simulator: Simulator = {
    phone,
    shadeStore,
    get runtime() {
      return getProcess().runtime;
    },
    get processId() {
      return getProcess().id;
    },
    pressBack() {
      const isAppFocused =
        phone.appWindow.getState().isResumed && phone.overlay.getState().panelPhase === 'closed';
      if (shadeStore.getState().isOpen) {
        shadeStore.setState({isOpen: false});
      } else if (!isAppFocused || !sendBackToApp()) {
        phone.screen.pressBack();
      }
    },
    pressHome() {
      shadeStore.setState({isOpen: false});
      phone.screen.pressHome();
    },
    eraseData() {
      stopSaving();
      localStorage.clear();
    },
  };

  phone.setHeadlessTask(event => runHeadlessTask(simulator.runtime, event));
  if (scenario) {
    await applyScenario(simulator, scenario);
  }
  if (!isClockFrozen) {
    startClock(phone);
  }
  return simulator;
}
