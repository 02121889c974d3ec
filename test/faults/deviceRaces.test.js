import {screen} from '@testing-library/react-native';

import {DEFAULT_TIMEOUT_MS} from '../../src/device/addTimeouts';
import {readGrant} from '../../src/services/readGrant';
import {dragSlider, getTile, queryPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';
import {
  expectLabel,
  expectText,
  press,
  pressLabel,
  renderApp,
  reopenPanel,
  resumeApp,
  startWithTile,
  tapTile,
} from './steps';

/** Runs `act` while calls of the method wait, lets them time out, and then lets them complete. */
async function answerAfterTimeout(phone, moduleName, methodName, act) {
  const release = phone.faults.hold(moduleName, methodName);
  await act();
  await runAndSettle(undefined, DEFAULT_TIMEOUT_MS);
  await runAndSettle(release);
}

describe('a call that completes after its timeout', () => {
  test('shows its result on the tile', async () => {
    const session = await startWithTile('dnd')();

    await answerAfterTimeout(session.phone, 'dnd', 'setEnabled', () =>
      tapTile('Do Not Disturb')(session),
    );

    expectLabel(/^Do Not Disturb, On/);
  });

  test('ends the first-launch state when it started the service', async () => {
    const {phone} = await renderApp({
      isReady: false,
      setUp: ({permissions}) => permissions.grantAll(),
    });

    await answerAfterTimeout(phone, 'overlay', 'startService', () =>
      pressLabel('Turn on control panel'),
    );

    expectText('Running');
    expect(screen.queryByText('Turn on control panel')).toBeNull();
  });

  test('reads as off, and not as killed, when it stopped the service', async () => {
    const {phone} = await renderApp();

    await answerAfterTimeout(phone, 'overlay', 'stopService', () => pressLabel('Control panel'));

    expectText('Off');
  });
});

test('a slow service notification does not outlive the service', async () => {
  const {phone} = await startPhone({isReady: true, setUp: ({overlay}) => overlay.killService()});
  const release = phone.faults.hold('notifications', 'show');
  await runAndSettle(phone.overlay.restartService);
  await runAndSettle(phone.overlay.killService);

  await runAndSettle(release);

  expect(phone.notifications.getAll()).toEqual([]);
});

test('a read that overlaps a later one still gives the new state', async () => {
  const {phone, runtime} = await startPhone();
  phone.permissions.grant('camera', {isAnnounced: false});

  const firstRead = readGrant(runtime, 'camera');
  phone.faults.hold('permissions', 'getState');
  readGrant(runtime, 'camera');

  expect(await firstRead).toBe(true);
});

describe('a failed read of the overlay', () => {
  test('leaves the open panel visible', async () => {
    const session = await startWithTile('dnd')();
    await reopenPanel(session);
    session.phone.faults.inject('overlay', 'getState', 'unavailable');

    await runAndSettle(session.runtime.mirrors.overlay.refresh);

    expect(queryPanel()).toBeOnTheScreen();
  });

  test('does not report a running service as stopped', async () => {
    const session = await renderApp();
    session.phone.faults.inject('overlay', 'getState', 'unavailable');

    await resumeApp(session);

    expectText('Running');
  });
});

test('a failed read of the grants does not block a tile', async () => {
  const session = await startWithTile('rotation')();
  session.phone.faults.inject('permissions', 'getState', 'unavailable');
  await reopenPanel(session);

  await press(getTile('Auto-rotate'));

  expect(session.phone.display.getState().isAutoRotate).toBe(true);
});

test('a slider whose range was unreadable writes no value on the wrong scale', async () => {
  const session = await startWithTile('brightness')();
  const brightnessBefore = session.phone.display.getState().brightness;
  const clearFault = session.phone.faults.inject('display', 'getState', 'unavailable');
  await reopenPanel(session);
  clearFault();

  await dragSlider('Brightness', 1);

  expect(session.phone.display.getState().brightness).toBe(brightnessBefore);
});

describe('with full storage', () => {
  test('the panel can be turned off', async () => {
    const {phone} = await renderApp();
    phone.keyValueStore.throwAfterWrites(0);

    await pressLabel('Control panel');

    expect(phone.overlay.getState().isServiceRunning).toBe(false);
  });

  test('a panel that started is not reported as failed', async () => {
    const {phone} = await renderApp({
      isReady: false,
      setUp: ({permissions}) => permissions.grantAll(),
    });
    phone.keyValueStore.throwAfterWrites(0);

    await pressLabel('Turn on control panel');

    expectText('Running');
    expect(screen.queryByText(/^Couldn't start/)).toBeNull();
  });
});
