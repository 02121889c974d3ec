import {screen} from '@testing-library/react-native';

import {DEFAULT_HANDLE_CONFIG} from '../../../src/domain/handle';
import {runAndSettle} from '../../support/startPhone';
import {
  expectLabel,
  expectText,
  GAME,
  pressLabel,
  relaunchApp,
  resumeApp,
  startInApp,
  startInBackground,
} from '../steps';

const pressBack = session => session.pressBack();
const revokeCamera = phone => phone.permissions.revoke('camera');
const getForegroundType = ({phone}) => phone.screen.getForeground().type;

/** Home, and the screens that it leads to for the handle and the permissions. */
export const HOME_ROWS = [
  {
    method: 'overlay.getState',
    start: startInBackground(),
    act: relaunchApp,
    expectFailure: () => expectText("Android didn't say whether the panel is running."),
    retry: () => pressLabel('Check again'),
    expectSuccess: () => expectText('Running'),
  },
  {
    method: 'appWindow.getState',
    start: startInBackground(),
    async act(session) {
      await relaunchApp(session);
      await runAndSettle(session.phone.overlay.killService);
    },
    // The screen keeps following the phone.
    expectFailure: () => expectText('Stopped'),
    expectSuccess: () => expectText('Stopped'),
  },
  {
    method: 'overlay.startService',
    start: startInApp([], {setUp: phone => phone.overlay.killService()}),
    act: () => pressLabel('Restart'),
    expectFailure: () => expectText("Couldn't start the panel. Try again."),
    expectSuccess: () => expectText('Running'),
  },
  {
    method: 'overlay.stopService',
    start: startInApp([]),
    act: () => pressLabel('Control panel'),
    expectFailure() {
      expectText("Couldn't turn the panel off. Try again.");
      expectText('Running');
    },
    expectSuccess: ({phone}) => expect(phone.overlay.getState().isServiceRunning).toBe(false),
  },
  {
    method: 'overlay.openPanel',
    start: startInApp([]),
    act: () => pressLabel('Open panel'),
    expectFailure: () => expectText("Couldn't open the panel. Try again."),
    expectSuccess: ({phone}) => expect(phone.overlay.getState().panelPhase).toBe('open'),
  },
  {
    method: 'appWindow.takeLaunchTarget',
    start: startInApp([]),
    act: ({phone}) => runAndSettle(() => phone.appWindow.open('settings')),
    // The app stays on the screen that it showed last.
    expectFailure: () => expectText('Running'),
    expectSuccess: () => expectText('Haptic feedback'),
  },
  {
    method: 'appWindow.moveToBack',
    start: startInApp([], {setUp: revokeCamera}),
    async act({phone}) {
      await runAndSettle(() => phone.appWindow.open('permission:camera'));
      await pressLabel('Not now');
    },
    // The sheet closes and the app stays in front.
    expectFailure: () => expectText('Running'),
    expectSuccess: session => expect(getForegroundType(session)).toBe('launcher'),
  },
  {
    method: 'overlay.configureHandle',
    start: startInApp([/^Handle,/]),
    act: () => pressLabel(/^Tap to open/),
    expectFailure: () => expectText("Android didn't update the handle. Try again."),
    expectSuccess: ({phone}) => expect(phone.overlay.getHandleOptions().tapToOpen).toBe(true),
  },
  {
    method: 'foregroundApp.getState',
    start: startInApp([/^Handle,/], {
      data: {handle: {...DEFAULT_HANDLE_CONFIG, hiddenInPackages: [GAME]}},
      // While the service runs, the next setWatching call would read the state back.
      setUp: phone => phone.overlay.killService(),
    }),
    act: resumeApp,
    expectFailure: (_session, fault) =>
      expectText(fault === 'unsupported' ? 'Not supported on this phone' : 'Hiding is paused'),
    retry: () => pressLabel('Try again'),
    expectSuccess: () => expect(screen.queryByText('Hiding is paused')).toBeNull(),
  },
  {
    method: 'apps.listApps',
    isSlow: true,
    start: startInApp([/^Handle,/]),
    act: () => pressLabel(/^Choose games/),
    expectFailure: () => expectText("Couldn't load your apps"),
    reset: () => pressLabel('Done'),
    expectSuccess: () => expectLabel('Block Drop, Game'),
  },
  {
    method: 'permissions.getState',
    start: startInApp([/^Setup check/]),
    act: resumeApp,
    expectFailure: () => expectText("Couldn't check permissions"),
    retry: () => pressLabel('Try again'),
    expectSuccess: () => expectText('All set'),
  },
  {
    method: 'permissions.request',
    waitsForUser: true,
    start: startInApp([/^Setup check/], {setUp: revokeCamera}),
    async act() {
      await pressLabel('Fix Camera');
      await pressLabel('Continue');
    },
    expectFailure: () => expectText('Allow it in Settings'),
    reset: pressBack,
    expectSuccess: ({phone}) => expect(phone.prompts.getCurrent().permission).toBe('camera'),
  },
];
