import {act} from '@testing-library/react-native';
import {enablePanel} from '../../src/services/panelService';
import {runHeadlessTask} from '../../src/services/runHeadlessTask';
import {createRuntime} from '../../src/services/runtime';
import {startRuntime} from '../../src/services/startRuntime';
import {createFakePhone} from '../fakes/createFakePhone';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Runs `action`, then lets device events and `durationMs` of timers and animations play out. */
export async function runAndSettle(action = () => {}, durationMs = 500) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the app's process on a fake phone, without any UI.
 *
 * `isReady` grants everything and turns the panel on; otherwise it is a fresh install. `settings`
 * and `data` are stored, and `setUp(phone)` runs, before the process starts. Pass `phone` to start
 * again after `phone.killProcess()`. The other options go to `createFakePhone`.
 */
export async function startPhone({isReady = false, settings, data, setUp, ...options} = {}) {
  const phone = options.phone ?? createFakePhone(options);
  if (isReady) {
    phone.permissions.grantAll();
    await enablePanel(createRuntime(phone.device));
  }
  if (settings || data) {
    const {dataStore} = createRuntime(phone.device);
    dataStore.commit({settings: {...dataStore.getState().settings, ...settings}, ...data});
  }
  if (settings?.isPro) {
    // The check at launch would end a Pro that Play does not list.
    phone.billing.setOwnership('owned');
  }
  await setUp?.(phone);

  let device = phone.device;
  let runtime = startRuntime(device);
  // Android starts a new process for a task that arrives after a kill.
  phone.setHeadlessTask(event => {
    if (device !== phone.device) {
      device = phone.device;
      runtime = startRuntime(device);
    }
    return runHeadlessTask(runtime, event);
  });
  await runAndSettle();
  return {
    phone,
    get runtime() {
      return runtime;
    },
  };
}
