import {fireEvent, screen} from '@testing-library/react-native';
import {installBackButton, pressButton, pressControl} from '../support/appActions';
import {listTileLabels, openLayoutEditor, selectTile} from '../support/layoutEditorActions';
import {createLayout, getTile, openPanel, press, withinPanel} from '../support/renderPanel';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const SMALL_LAYOUT = {data: {layout: createLayout('wifi', 'bluetooth', 'dnd')}};
const SMALL_LAYOUT_LABELS = [
  'Wi-Fi, 1×1, page 1',
  'Bluetooth, 1×1, page 1',
  'Do Not Disturb, 1×1, page 1',
];

const queryEditor = () => screen.queryByRole('heading', {name: 'Layout'});

async function removeTile(name) {
  await selectTile(name);
  await pressButton(`Remove ${name}`);
}

async function runMoveAction(tileLabel, actionLabel) {
  const tile = screen.getByRole('button', {name: tileLabel});
  const {name} = tile.props.accessibilityActions.find(({label}) => label === actionLabel);
  await fireEvent(tile, 'accessibilityAction', {nativeEvent: {actionName: name}});
  await runAndSettle();
}

test("the panel's Edit button opens the editor", async () => {
  const {phone} = await renderPhone({isReady: true, ...SMALL_LAYOUT});
  await runAndSettle(() => phone.screen.pressHome());
  await openPanel(phone);

  await press(withinPanel().getByRole('button', {name: 'Edit layout'}));
  await runAndSettle();

  expect(queryEditor()).toBeOnTheScreen();
});

describe.each(['canvas', 'list'])('in the %s', view => {
  beforeEach(async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    if (view === 'list') {
      await pressButton('Show as list');
    }
  });

  test('a selected tile can be resized', async () => {
    await selectTile('Bluetooth');
    await pressControl('radio', '2×2');

    expect(listTileLabels()).toContain('Bluetooth, 2×2, page 1');
  });

  test('TalkBack can move a tile earlier', async () => {
    await runMoveAction('Bluetooth, 1×1, page 1', 'Move earlier');

    expect(listTileLabels()[0]).toBe('Bluetooth, 1×1, page 1');
  });

  test('TalkBack can move a tile to a new page', async () => {
    await runMoveAction('Wi-Fi, 1×1, page 1', 'Move to next page');

    expect(listTileLabels()).toContain('Wi-Fi, 1×1, page 2');
  });
});

describe('undo', () => {
  test('in the toolbar brings a removed tile back', async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Bluetooth');

    await pressButton('Undo');

    expect(listTileLabels()).toEqual(SMALL_LAYOUT_LABELS);
  });

  test('leaves the toolbar with the next edit', async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Bluetooth');

    await runMoveAction('Wi-Fi, 1×1, page 1', 'Move later');

    expect(screen.queryByText('Bluetooth removed')).not.toBeOnTheScreen();
  });

  test('leaves the toolbar when another tile is selected', async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Bluetooth');

    await selectTile('Wi-Fi');

    expect(screen.getByRole('button', {name: 'Remove Wi-Fi'})).toBeOnTheScreen();
  });

  test('leaves the toolbar with Done', async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Bluetooth');

    await pressButton('Done');

    expect(screen.getByRole('button', {name: 'Position & animation'})).toBeOnTheScreen();
  });

  test('in the app bar takes back one edit at a time', async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Wi-Fi');
    await removeTile('Bluetooth');

    await pressButton('Undo last change');

    expect(listTileLabels()).toEqual(SMALL_LAYOUT_LABELS.slice(1));
  });
});

test('Reset brings back the default tiles', async () => {
  await openLayoutEditor(SMALL_LAYOUT);

  await pressButton('Reset to default');

  expect(listTileLabels()).toContain('Music, 2×2, page 1');
});

test('removing the last tile shows the empty state', async () => {
  await openLayoutEditor({data: {layout: createLayout('wifi')}});

  await removeTile('Wi-Fi');

  expect(screen.getByRole('button', {name: 'Browse tiles'})).toBeOnTheScreen();
});

describe('Save', () => {
  test("shows the new grid in Home's row", async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await pressControl('radio', '5 columns, 5 rows');

    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Layout, 5×5 grid, 1 page'})).toBeOnTheScreen();
  });

  test('changes the tiles of the panel', async () => {
    const {phone} = await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Bluetooth');

    await pressButton('Save');
    await openPanel(phone);

    expect(getTile('Wi-Fi')).toBeOnTheScreen();
    expect(withinPanel().queryByRole('button', {name: /^Bluetooth/})).not.toBeOnTheScreen();
  });

  test('stores the position and the animation', async () => {
    const {runtime} = await openLayoutEditor(SMALL_LAYOUT);
    await pressButton('Position & animation');
    await pressControl('radio', 'Top');
    await pressControl('radio', 'Bounce');

    await pressButton('Save');

    expect(runtime.dataStore.getState().settings).toMatchObject({
      panelPosition: 'top',
      openAnimation: 'bounce',
    });
  });

  test('keeps the draft on screen when storage fails', async () => {
    const {phone} = await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Wi-Fi');
    phone.keyValueStore.throwAfterWrites(0);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(listTileLabels()).toEqual(SMALL_LAYOUT_LABELS.slice(1));
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    await openLayoutEditor(SMALL_LAYOUT);

    await pressButton('Cancel');

    expect(queryEditor()).not.toBeOnTheScreen();
  });

  test('by Back with changes asks first', async () => {
    await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Wi-Fi');

    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'Discard changes?'})).toBeOnTheScreen();
  });

  test('by Cancel and Discard keeps the stored layout', async () => {
    const {runtime} = await openLayoutEditor(SMALL_LAYOUT);
    await removeTile('Wi-Fi');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(runtime.dataStore.getState().layout).toEqual(SMALL_LAYOUT.data.layout);
  });

  test("a selected tile by the system's Back clears the selection and stays", async () => {
    const pressBack = installBackButton();
    await openLayoutEditor(SMALL_LAYOUT);
    await selectTile('Wi-Fi');

    await pressBack();

    expect(screen.getByRole('button', {name: 'Position & animation'})).toBeOnTheScreen();
  });

  test("position and animation by the system's Back returns to the tiles", async () => {
    const pressBack = installBackButton();
    await openLayoutEditor(SMALL_LAYOUT);
    await pressButton('Position & animation');

    await pressBack();

    expect(listTileLabels()).toEqual(SMALL_LAYOUT_LABELS);
  });
});
