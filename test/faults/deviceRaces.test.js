import {screen} from '@testing-library/react-native';

import {DEFAULT_TIMEOUT_MS} from '../../src/device/addTimeouts';
import {parseBackup} from '../../src/domain/backup/parseBackup';
import {DEFAULT_HANDLE_CONFIG} from '../../src/domain/handle';
import {restoreBackup} from '../../src/services/backup/restoreBackup';
import {readGrant} from '../../src/services/readGrant';
import {createFakePhone} from '../fakes/createFakePhone';
import {createSampleText} from '../support/backupSamples';
import {dragSlider, getTile, queryPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';
import {
  expectLabel,
  expectText,
  GAME,
  press,
  pressLabel,
  renderApp,
  reopenPanel,
  resumeApp,
  startWithTile,
  tapTile,
} from './steps';
import {loadStoredData} from './storedData';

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

  test('stores the switch when it started the service', async () => {
    const {phone} = await renderApp({
      isReady: false,
      setUp: ({permissions}) => permissions.grantAll(),
    });

    await answerAfterTimeout(phone, 'overlay', 'startService', () =>
      pressLabel('Turn on control panel'),
    );

    expectText('Running');
    expect(loadStoredData(phone).settings.serviceEnabled).toBe(true);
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

test('a failed read of the grants does not report usage access as off', async () => {
  const handle = {...DEFAULT_HANDLE_CONFIG, hiddenInPackages: [GAME]};
  const session = await renderApp({data: {handle}});
  await pressLabel(/^Handle,/);
  session.phone.faults.inject('permissions', 'getState', 'unavailable');

  await resumeApp(session);

  expect(screen.queryByText('It needs Usage access, which is off.')).toBeNull();
});

test('a slow image cleanup at launch keeps the images of a restore in progress', async () => {
  const phone = createFakePhone();
  const releaseListing = phone.faults.hold('themeImages', 'listImages');
  const {runtime} = await startPhone({phone});
  const text = createSampleText(json => {
    json.images.push('c2Vjb25k');
    json.themes.push({...json.themes[1], id: 'second-photo', imageIndex: 1});
  });
  restoreBackup(runtime, parseBackup(text).backup);
  const releaseSecondImage = phone.faults.hold('themeImages', 'writeBase64');
  await runAndSettle();

  await runAndSettle(releaseListing);
  await runAndSettle(releaseSecondImage);

  expect(phone.themeImages.getUris()).toHaveLength(2);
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
