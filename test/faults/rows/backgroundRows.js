import {fireEvent} from '@testing-library/react-native';

import {DEFAULT_HANDLE_CONFIG} from '../../../src/domain/handle';
import {DYNAMIC_THEME_ID} from '../../../src/domain/theme';
import {createDynamicTheme} from '../../../src/domain/themes/createDynamicTheme';
import {getActiveTheme} from '../../../src/services/activeTheme';
import {createSchedule} from '../../support/profileData';
import {queryPanel} from '../../support/renderPanel';
import {runAndSettle} from '../../support/startPhone';
import {
  expectText,
  GAME,
  reopenPanel,
  restartProcess,
  showPanel,
  startInBackground,
  startWithTile,
  tapTile,
} from '../steps';

const PANEL_BOUNDS = {x: 10, y: 400, width: 340, height: 380};

const getPanelPhase = ({phone}) => phone.overlay.getState().panelPhase;
const expectClosed = session => expect(getPanelPhase(session)).toBe('closed');
const expectHandleVisible =
  isVisible =>
  ({phone}) =>
    expect(phone.overlay.isHandleVisible()).toBe(isVisible);
const expectImageCount =
  count =>
  ({phone}) =>
    expect(phone.themeImages.getUris()).toHaveLength(count);
const startWithGame = startInBackground({
  data: {handle: {...DEFAULT_HANDLE_CONFIG, hiddenInPackages: [GAME]}},
});

async function openGame({phone}) {
  await runAndSettle(phone.screen.pressHome);
  await runAndSettle(() => phone.screen.openApp(GAME));
}

/** Starts a capture without the sheet, which has rows of its own. */
async function startCapture({phone}) {
  phone.prompts.queueAnswer('captureConsent', true);
  await runAndSettle(() =>
    phone.device.recorder.start({audio: 'none', resolution: '720p', countdownSec: 0}),
  );
}

function createImageCleanupRow(method) {
  return {
    method,
    isSlow: true,
    start: startInBackground(),
    act({phone}) {
      if (phone.themeImages.getUris().length === 0) {
        phone.themeImages.storeImage(phone.gallery.getPictures()[0]);
      }
      return restartProcess({phone});
    },
    expectFailure: expectImageCount(1),
    expectSuccess: expectImageCount(0),
  };
}

/** Calls that no control waits for. `expectFailure` names the feature's safe state. */
export const BACKGROUND_ROWS = [
  {
    method: 'overlay.closePanel',
    start: startWithTile('hotspot'),
    act: tapTile('Hotspot'),
    // The system page takes the focus, which closes the panel as well.
    expectFailure: expectClosed,
    expectSuccess: expectClosed,
  },
  {
    method: 'overlay.finishClose',
    start: startWithTile('dnd'),
    async act(session) {
      await reopenPanel(session);
      await runAndSettle(session.phone.screen.pressBack);
    },
    async expectFailure(session) {
      await runAndSettle(() => session.phone.clock.advanceSeconds(1));
      expectClosed(session);
    },
    expectSuccess: expectClosed,
  },
  {
    method: 'overlay.setPanelBounds',
    start: startWithTile('dnd'),
    async act(session) {
      await reopenPanel(session);
      await fireEvent(queryPanel().parent, 'layout', {nativeEvent: {layout: PANEL_BOUNDS}});
    },
    // Any tap closes the panel, so it cannot trap the user.
    async expectFailure(session) {
      await runAndSettle(() => session.phone.overlay.tapAt(100, 500));
      expectClosed(session);
    },
    retry: reopenPanel,
    expectSuccess: ({phone}) => expect(phone.overlay.getPanelBounds()).toEqual(PANEL_BOUNDS),
  },
  {
    method: 'overlay.setWindowBlur',
    start: startInBackground(),
    async act(session) {
      await showPanel(await restartProcess(session));
      await reopenPanel(session);
    },
    expectFailure: () => expect(queryPanel()).toBeOnTheScreen(),
    retry: reopenPanel,
    expectSuccess: ({phone}) => expect(phone.overlay.getWindowBlurRadius()).toBeGreaterThan(0),
  },
  {
    method: 'overlay.setHandleHidden',
    start: startWithGame,
    act: openGame,
    expectFailure: expectHandleVisible(true),
    expectSuccess: expectHandleVisible(false),
  },
  {
    method: 'foregroundApp.setWatching',
    start: startWithGame,
    async act(session) {
      await restartProcess(session);
      await openGame(session);
    },
    expectFailure: expectHandleVisible(true),
    async retry(session) {
      await reopenPanel(session);
      await openGame(session);
    },
    expectSuccess: expectHandleVisible(false),
  },
  {
    method: 'wallpaper.getState',
    start: startWithTile('dnd', {settings: {activeThemeId: DYNAMIC_THEME_ID}}),
    act: reopenPanel,
    expectFailure: ({runtime}) => expect(getActiveTheme(runtime)).toEqual(createDynamicTheme(null)),
    async expectSuccess({phone, runtime}) {
      const {colors} = await phone.device.wallpaper.getState();
      expect(getActiveTheme(runtime)).toEqual(createDynamicTheme(colors));
    },
  },
  {
    method: 'scheduler.setAlarm',
    start: startInBackground({data: {schedules: [createSchedule('night', '10:00')]}}),
    act: ({phone}) => runAndSettle(() => phone.reboot()),
    // Without an alarm, the missed switch is made when a window next shows.
    expectFailure({phone}) {
      expect(phone.scheduler.getAlarm()).toBeNull();
      expect(phone.notifications.findById('profile-alarm')).not.toBeNull();
    },
    async retry(session) {
      await session.phone.clock.advanceTo('2027-01-12T10:30');
      await reopenPanel(session);
    },
    expectSuccess({phone}) {
      expect(phone.dnd.getState().isOn).toBe(true);
      expect(phone.scheduler.getAlarm().scheduleAt).toBe('2027-01-13T10:00');
    },
  },
  {
    method: 'homeWidgets.setContent',
    start: startInBackground({setUp: phone => phone.homeWidgets.addWidget('miniPanel')}),
    act: ({phone}) => runAndSettle(() => phone.homeWidgets.tapMiniPanelCell('flashlight')),
    // The widget keeps its old content, and its taps still act.
    expectFailure: ({phone}) => expect(phone.torch.getState().isOn).toBe(true),
    reset: ({phone}) => runAndSettle(() => phone.torch.setEnabled(false)),
    expectSuccess: ({phone}) =>
      expect(phone.homeWidgets.getContent().cells[0]).toMatchObject({statusText: 'On'}),
  },
  {
    method: 'notifications.show',
    start: startWithTile('recorder'),
    async act(session) {
      await startCapture(session);
      await runAndSettle(() => session.phone.recorder.stop('system'));
    },
    async expectFailure(session) {
      await reopenPanel(session);
      expectText(/^Recording saved/);
    },
    expectSuccess: ({phone}) =>
      expect(phone.notifications.findById('recording-result').title).toBe('Recording saved'),
  },
  {
    method: 'notifications.cancel',
    start: startInBackground(),
    async act({phone}) {
      await runAndSettle(phone.overlay.restartService);
      await runAndSettle(phone.overlay.killService);
    },
    // Android removes a service's notification with the service.
    expectFailure: ({phone}) => expect(phone.notifications.getAll()).toEqual([]),
    retry: ({phone}) => runAndSettle(phone.overlay.restartService),
    expectSuccess: ({phone}) =>
      expect(phone.notifications.findById('panel-service')).not.toBeNull(),
  },
  {
    method: 'recorder.discardInterrupted',
    async start(preset) {
      const session = await startInBackground()(preset);
      await startCapture(session);
      return session;
    },
    act: session => restartProcess(session),
    expectFailure: ({phone}) => expect(phone.recorder.hasPendingVideo()).toBe(true),
    expectSuccess: ({phone}) =>
      expect(phone.notifications.findById('recording-result').title).toBe('Recording interrupted'),
  },
  createImageCleanupRow('themeImages.listImages'),
  createImageCleanupRow('themeImages.deleteImage'),
];
