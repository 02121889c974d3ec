import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {createTile, DEFAULT_LAYOUT} from '../../src/domain/defaultLayout';
import {packTiles} from '../../src/domain/packTiles';
import {PanelRoot} from '../../src/panel/PanelRoot';
import {runAndSettle, startPhone} from './startPhone';

/** Each entry is a tile key, or the arguments of `createTile`. */
export function createLayout(...entries) {
  const tiles = entries.map(entry => createTile(...[entry].flat()));
  return {...DEFAULT_LAYOUT, tiles: packTiles(tiles, DEFAULT_LAYOUT)};
}

export function openPanel(phone) {
  return runAndSettle(() => phone.overlay.swipeHandle());
}

/** Opens the panel over the launcher of a ready phone. Takes the options of `startPhone`. */
export async function renderPanel({isOpen = true, ...options} = {}) {
  const session = await startPhone({isReady: true, ...options});
  await render(<PanelRoot runtime={session.runtime} />);
  await runAndSettle(() => session.phone.screen.pressHome());
  if (isOpen) {
    await openPanel(session.phone);
  }
  return session;
}

/** The open panel, or null. */
export function queryPanel() {
  // Home's switch has the same label.
  const elements = screen.queryAllByLabelText('Control panel');
  return elements.find(element => element.props.role === 'dialog') ?? null;
}

export function withinPanel() {
  return within(queryPanel());
}

/** A tile by its full label. Its accessible name goes on with the state and the badge. */
export function getTile(label) {
  return withinPanel().getByRole('button', {name: new RegExp(`^${label},`)});
}

export async function press(element) {
  await fireEvent.press(element);
  await runAndSettle();
}

export function getSlider(label) {
  return screen.getByRole('slider', {name: label});
}

/** Puts a finger on the slider and moves it through `values`, without releasing it. */
export async function moveSlider(label, ...values) {
  await fireEvent(getSlider(label), 'slidingStart', values[0]);
  for (const value of values) {
    await fireEvent(getSlider(label), 'valueChange', value);
  }
}

export async function dragSlider(label, ...values) {
  await moveSlider(label, ...values);
  await fireEvent(getSlider(label), 'slidingComplete', values.at(-1));
  await runAndSettle();
}
