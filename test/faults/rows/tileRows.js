import {dragSlider, getTile} from '../../support/renderPanel';
import {giveConsent, openRecorderSheet} from '../../support/recorderSteps';
import {
  expectLabel,
  expectText,
  expectTileNotice,
  longPressTile,
  press,
  pressLabel,
  reopenPanel,
  startWithTile,
  tapTile,
} from '../steps';

const TUNES = 'com.example.tunes';
const GENERAL_NOTICE = "That didn't work. Try again.";
const RECORDER_CONFIG = {audio: 'none', resolution: '720p', countdownSec: 0};

const getSession = ({phone}) => phone.media.getSessions()[0];
const getForeground = ({phone}) => phone.screen.getForeground();
const getRecorderPhase = ({phone}) => phone.recorder.getState().phase;
const startWithApp = startWithTile(['app', {packageName: TUNES}]);
const startWithRecorder = startWithTile('recorder', {data: {recorder: RECORDER_CONFIG}});

function createMusicRow(method, {isPlaying = false, operateControl, expectSuccess}) {
  return {
    method,
    start: startWithTile('music', {
      setUp: ({media}) => media.startPlayback({isPlaying, positionMs: 0, durationMs: 600_000}),
    }),
    async act(session) {
      await reopenPanel(session);
      await operateControl();
    },
    expectFailure: expectTileNotice('Music'),
    expectSuccess,
  };
}

function expectTrack(index) {
  return session =>
    expect(getSession(session).title).toBe(session.phone.media.getPlaylist().at(index).title);
}

async function pressStart(session) {
  await reopenPanel(session);
  await openRecorderSheet(session.phone);
  await pressLabel('Start recording');
}

async function startWhileRecording(preset) {
  const session = await startWithRecorder(preset);
  await pressStart(session);
  await giveConsent(session.phone);
  return session;
}

function createRecorderStartRow(method) {
  return {
    method,
    start: startWithRecorder,
    act: pressStart,
    expectFailure: expectTileNotice('Screen recorder'),
    expectSuccess: session => expect(getRecorderPhase(session)).toBe('consent'),
  };
}

export const TILE_ROWS = [
  {
    method: 'media.getState',
    start: startWithTile('music'),
    act: tapTile('Music'),
    expectFailure: (session, fault) =>
      fault === 'permission'
        ? expect(session.phone.appWindow.getLaunchTarget()).toBe('permission:notificationAccess')
        : expectTileNotice('Music')(session, fault),
    expectSuccess: () => expectText(/^Nothing is playing/),
  },
  createMusicRow('media.play', {
    operateControl: () => pressLabel('Play'),
    expectSuccess: session => expect(getSession(session).isPlaying).toBe(true),
  }),
  createMusicRow('media.pause', {
    isPlaying: true,
    operateControl: () => pressLabel('Pause'),
    expectSuccess: session => expect(getSession(session).isPlaying).toBe(false),
  }),
  createMusicRow('media.skipToNext', {
    operateControl: () => pressLabel('Next track'),
    expectSuccess: expectTrack(1),
  }),
  createMusicRow('media.skipToPrevious', {
    operateControl: () => pressLabel('Previous track'),
    expectSuccess: expectTrack(-1),
  }),
  createMusicRow('media.seekTo', {
    operateControl: () => dragSlider('Track position', 200),
    expectSuccess: session => expect(getSession(session).positionMs).toBeGreaterThan(0),
  }),
  {
    method: 'apps.launchApp',
    isSlow: true,
    start: startWithApp,
    act: tapTile('Tunes'),
    expectFailure: (_session, fault) =>
      expectText(fault === 'unsupported' ? /no longer installed/ : GENERAL_NOTICE),
    expectSuccess: session => expect(getForeground(session).packageName).toBe(TUNES),
  },
  {
    method: 'apps.findApp',
    isSlow: true,
    start: startWithApp,
    async act(session) {
      await reopenPanel(session);
      await longPressTile('Tunes');
    },
    expectFailure: () => expectText(GENERAL_NOTICE),
    expectSuccess: session => expect(getForeground(session).type).toBe('systemPage'),
  },
  {
    method: 'intents.startActivity',
    start: startWithTile('hotspot'),
    act: tapTile('Hotspot'),
    expectFailure: expectTileNotice('Hotspot'),
    expectSuccess: session => expect(getForeground(session).type).toBe('systemPage'),
  },
  {
    method: 'appWindow.open',
    start: startWithTile('dnd', {setUp: phone => phone.permissions.revoke('dndAccess')}),
    act: tapTile('Do Not Disturb'),
    expectFailure: expectTileNotice('Do Not Disturb'),
    expectSuccess: ({phone}) =>
      expect(phone.appWindow.getLaunchTarget()).toBe('permission:dndAccess'),
  },
  {
    method: 'systemActions.perform',
    start: startWithTile('power_menu'),
    act: tapTile('Power menu'),
    expectFailure: expectTileNotice('Power menu'),
    expectSuccess: ({phone}) => expect(phone.systemActions.getPerformed()).toEqual(['power_menu']),
  },
  {
    method: 'systemActions.getState',
    start: startWithTile('power_menu', {setUp: phone => phone.systemActions.setConnected(false)}),
    act: reopenPanel,
    async expectFailure() {
      await press(getTile('Power menu'));
      expectText("Power menu isn't responding. Try again.");
    },
    retry: tapTile('Power menu'),
    expectSuccess: () => expectText(/^Sidelight's accessibility service stopped/),
  },
  {
    method: 'battery.getState',
    start: startWithTile('battery'),
    act: reopenPanel,
    expectFailure: () => expectLabel('Battery, Unavailable'),
    expectSuccess: () => expectLabel('Battery, 78%, On battery'),
  },
  {
    method: 'clock.getState',
    start: startWithTile('clock'),
    act: reopenPanel,
    expectFailure: () => expectLabel('Clock, Unavailable'),
    expectSuccess: () => expectLabel(/^Clock, 0?9:41/),
  },
  createRecorderStartRow('recorder.getFreeBytes'),
  createRecorderStartRow('recorder.start'),
  {
    method: 'recorder.stop',
    start: startWhileRecording,
    act: tapTile('Stop'),
    expectFailure: expectTileNotice('Screen recorder'),
    expectSuccess: ({phone}) => expect(phone.recorder.getVideos()).toHaveLength(1),
  },
  {
    method: 'recorder.getState',
    start: startWhileRecording,
    act: reopenPanel,
    expectFailure: () => expectLabel(/^Stop,/),
    retry: tapTile('Stop'),
    expectSuccess: ({phone}) => expect(phone.recorder.getVideos()).toHaveLength(1),
  },
];
