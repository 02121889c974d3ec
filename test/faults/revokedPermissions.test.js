import {render} from '@testing-library/react-native';

import {App} from '../../src/App';
import {DEFAULT_HANDLE_CONFIG} from '../../src/domain/handle';
import {PERMISSION_KEYS} from '../../src/domain/permission';
import {PERMISSION_CATALOG} from '../../src/domain/permissionCatalog';
import {PanelRoot} from '../../src/panel/PanelRoot';
import {openRecorderSheet, pressStart, startRecording} from '../support/recorderSteps';
import {createLayout, queryPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';
import {
  expectLabel,
  expectNoCrash,
  expectText,
  GAME,
  pressLabel,
  reopenPanel,
  restartProcess,
  tapTile,
} from './steps';
import {createFilledOptions, loadStoredData} from './storedData';

const openApp = ({phone}) => runAndSettle(() => phone.appWindow.open('home'));
const openGame = ({phone}) => runAndSettle(() => phone.screen.openApp(GAME));
const openScanner = ({phone}) => runAndSettle(() => phone.appWindow.open('scanner'));

function createTileRow(tile, label, startFeature = tapTile(label)) {
  return {
    tile,
    startFeature,
    async expectRevoked(session) {
      await reopenPanel(session);
      expectLabel(new RegExp(`^${label},.* Needs access$`));
    },
  };
}

function createRecorderRow(key) {
  return {
    tile: 'recorder',
    data: {recorder: {audio: 'mic', resolution: '720p', countdownSec: 3}},
    startFeature: ({phone}) => startRecording(phone),
    async expectRevoked({phone}) {
      await runAndSettle(() => phone.recorder.stop('system'));
      expect(phone.notifications.findById('recording-result')).not.toBeNull();
      await openRecorderSheet(phone);
      await pressStart();
      expectText(PERMISSION_CATALOG[key].title);
    },
  };
}

const PANEL_KEEPS_WORKING = {
  startFeature: reopenPanel,
  async expectRevoked(session) {
    await reopenPanel(session);
    expect(queryPanel()).toBeOnTheScreen();
  },
};

const ROWS = {
  overlay: {
    startFeature: reopenPanel,
    async expectRevoked(session) {
      await openApp(session);
      expectText('Needs permission');
    },
  },
  batteryExemption: PANEL_KEEPS_WORKING,
  writeSettings: createTileRow('rotation', 'Auto-rotate'),
  dndAccess: createTileRow('dnd', 'Do Not Disturb'),
  notifications: PANEL_KEEPS_WORKING,
  notificationAccess: createTileRow('music', 'Music', async session => {
    session.phone.media.startPlayback();
    await reopenPanel(session);
  }),
  accessibility: createTileRow('power_menu', 'Power menu'),
  exactAlarms: {
    startFeature: ({phone}) => expect(phone.scheduler.getAlarm().isExact).toBe(true),
    async expectRevoked(session) {
      await reopenPanel(session);
      expect(session.phone.scheduler.getAlarm()).toMatchObject({
        scheduleAt: '2027-01-13T07:00',
        isExact: false,
      });
    },
  },
  usageAccess: {
    data: {handle: {...DEFAULT_HANDLE_CONFIG, hiddenInPackages: [GAME]}},
    startFeature: openGame,
    async expectRevoked(session) {
      await openGame(session);
      expect(session.phone.overlay.isHandleVisible()).toBe(true);
    },
  },
  microphone: createRecorderRow('microphone'),
  camera: {
    startFeature: openScanner,
    async expectRevoked(session) {
      await openScanner(session);
      expectText('Allow the camera');
      expect(session.phone.qrCodes.isCameraActive()).toBe(false);
    },
  },
  bluetooth: {...createTileRow('bluetooth', 'Bluetooth'), phoneOptions: {info: {apiLevel: 31}}},
  storage: {...createRecorderRow('storage'), phoneOptions: {preset: 'basic-26'}},
};

async function showRoots({phone, runtime}) {
  await render(
    <>
      <App runtime={runtime} activityViews={phone.activityViews} />
      <PanelRoot runtime={runtime} />
    </>,
  );
  await runAndSettle();
}

async function startWithFeature({tile = 'flashlight', data, phoneOptions, startFeature}) {
  const options = createFilledOptions(phoneOptions);
  const layout = createLayout(tile);
  const session = await startPhone({...options, data: {...options.data, layout, ...data}});
  await showRoots(session);
  await startFeature(session);
  return session;
}

/** Android announces few revocations, so this one is silent. */
async function revokeInSettings(session, key, isProcessKilled) {
  const {phone} = session;
  await runAndSettle(() => phone.screen.openApp('com.android.settings'));
  await runAndSettle(() => phone.permissions.revoke(key, {isAnnounced: false}));
  if (isProcessKilled) {
    await showRoots(await restartProcess(session));
  }
}

describe.each(PERMISSION_KEYS)('revoking %s while its feature runs', key => {
  test.each([
    ['in a process that lives on', false],
    ['with a process kill', true],
  ])('is shown and loses no data, %s', async (_name, isProcessKilled) => {
    const session = await startWithFeature(ROWS[key]);
    const dataBefore = loadStoredData(session.phone);

    await revokeInSettings(session, key, isProcessKilled);

    await ROWS[key].expectRevoked(session);
    expect(loadStoredData(session.phone)).toEqual({
      ...dataBefore,
      settings: {...dataBefore.settings, lastVerifiedPurchaseAt: expect.any(String)},
    });
    await openApp(session);
    await pressLabel(/^Setup check/);
    expectLabel(new RegExp(`^${PERMISSION_CATALOG[key].name}, not allowed`));
    expectNoCrash();
  });
});
