import {cleanup, render, screen, userEvent} from '@testing-library/react-native';

import {App} from '../../src/App';
import {PanelRoot} from '../../src/panel/PanelRoot';
import {installBackButton} from '../support/appActions';
import {createLayout, getTile, openPanel, renderPanel} from '../support/renderPanel';
import {runAndSettle, startPhone} from '../support/startPhone';

export const GAME = 'com.example.blockdrop';

export function showApp({phone, runtime}) {
  return render(<App runtime={runtime} activityViews={phone.activityViews} />);
}

export function showPanel({runtime}) {
  return render(<PanelRoot runtime={runtime} />);
}

/** Kills the process with its UI and starts the next one, as the sticky service does. */
export async function restartProcess({phone}, setUp) {
  await cleanup();
  phone.killProcess();
  phone.overlay.restartService();
  return startPhone({phone, setUp});
}

/** Kills the process, and then the user opens the app. */
export async function relaunchApp({phone}) {
  const session = await restartProcess({phone}, phone.screen.openOwnApp);
  await showApp(session);
  await runAndSettle();
  return session;
}

/** Shows only the app of a ready phone, with a one-tile layout. Takes the options of `startPhone`. */
export async function renderApp({data, ...options} = {}) {
  const pressBack = installBackButton();
  const layout = createLayout('flashlight');
  const session = await startPhone({isReady: true, data: {layout, ...data}, ...options});
  await showApp(session);
  await runAndSettle();
  return Object.assign(session, {pressBack});
}

/** `fireEvent.press` would await the handler, which a hanging call never lets finish. */
export async function press(element) {
  await userEvent.press(element);
  await runAndSettle();
}

/** Finds by label, which is many times faster than by role on a whole screen. */
export function pressLabel(label) {
  return press(screen.getByLabelText(label));
}

/** Returns a `start` that renders the app and presses each of `labels`. */
export function startInApp(labels, options) {
  return async preset => {
    const session = await renderApp({preset, ...options});
    for (const label of labels) {
      await pressLabel(label);
    }
    return session;
  };
}

/** Returns a `start` that renders the closed panel with one tile. */
export function startWithTile(tile, {data, ...options} = {}) {
  return preset =>
    renderPanel({preset, isOpen: false, data: {layout: createLayout(tile), ...data}, ...options});
}

/** Returns a `start` that runs the process without any UI. */
export function startInBackground(options) {
  return async preset => {
    const session = await startPhone({preset, isReady: true, ...options});
    await runAndSettle(session.phone.screen.pressHome);
    return session;
  };
}

/** Also removes the notice and the sheet of the previous open. */
export async function reopenPanel({phone}) {
  await runAndSettle(phone.screen.pressHome);
  await openPanel(phone);
}

export async function resumeApp({phone}) {
  await runAndSettle(phone.screen.pressHome);
  await runAndSettle(phone.screen.openOwnApp);
}

/** Returns an `act` that opens the panel and taps the tile. */
export function tapTile(label) {
  return async session => {
    await reopenPanel(session);
    await press(getTile(label));
  };
}

export async function longPressTile(label) {
  await userEvent.longPress(getTile(label), {duration: 1000});
  await runAndSettle();
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectLabel(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

/** Returns an `expectFailure` for the panel's notice about the tile `label`. */
export function expectTileNotice(label) {
  const notices = {
    unsupported: `${label} isn't supported on this phone.`,
    permission: `Android didn't allow Sidelight to use ${label}.`,
    unavailable: `${label} isn't responding. Try again.`,
    hang: `${label} isn't responding. Try again.`,
  };
  return (_session, fault) => expectText(notices[fault]);
}

/** Neither root shows its error boundary. Jest itself fails a test on an unhandled rejection. */
export function expectNoCrash() {
  if (!screen.isDetached) {
    expect(screen.queryByText(/^(Something went wrong|The panel couldn't be shown)/)).toBeNull();
  }
}
