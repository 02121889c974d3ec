import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_TILE_COUNT} from '../../src/domain/layout';
import {pressButton, pressControl} from '../support/appActions';
import {listTileLabels, openLayoutEditor} from '../support/layoutEditorActions';
import {createLayout} from '../support/renderPanel';

async function openGallery(options) {
  const session = await openLayoutEditor({data: {layout: createLayout('wifi')}, ...options});
  await pressButton('Add tile');
  return session;
}

const search = (label, query) => fireEvent.changeText(screen.getByLabelText(label), query);
const listNames = elements => elements.map(element => element.props.accessibilityLabel);

test('the gallery groups its tiles', async () => {
  await openGallery();

  const titles = /^(Tiles|Sliders|Widgets|Shortcuts|Apps)$/;
  expect(screen.getAllByRole('heading', {name: titles})).toHaveLength(5);
});

test('another tile can be added while the last one is still selected', async () => {
  await openGallery();
  await pressButton('Add Alarm');

  await pressButton('Add tile');

  expect(screen.getByRole('button', {name: 'Alarm, already added'})).toBeOnTheScreen();
});

test('a search finds both tiles and apps', async () => {
  await openGallery({setUp: phone => phone.apps.install({label: 'Battery Guru'})});

  await search('Search tiles', ' BATT');

  expect(listNames(screen.getAllByRole('button', {name: /^Add /}))).toEqual([
    'Add Battery',
    'Add Battery Guru',
  ]);
});

test('a search without a match says so', async () => {
  await openGallery();

  await search('Search tiles', 'zzz');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a chosen tile joins the canvas', async () => {
  await openGallery();

  await pressButton('Add Ring volume');

  expect(listTileLabels()).toEqual(['Wi-Fi, 1×1, page 1', 'Ring volume, 2×1, page 1']);
});

test('a tile that is already added is not added again', async () => {
  await openGallery();

  await pressButton('Wi-Fi, already added');

  expect(listTileLabels()).toEqual(['Wi-Fi, 1×1, page 1']);
});

describe('a tile that lacks its permission', () => {
  beforeEach(async () => {
    await openGallery({setUp: phone => phone.permissions.revoke('notificationAccess')});
    await pressButton('Add Music');
  });

  test('explains it when it is added', () => {
    expect(screen.getByRole('heading', {name: 'Allow music controls'})).toBeOnTheScreen();
  });

  test('stays after "Not now"', async () => {
    await pressButton('Not now');

    expect(listTileLabels()).toContain('Music, 2×2, page 1');
  });
});

test('a full panel names the tile limit', async () => {
  const entries = Array.from({length: MAX_TILE_COUNT}, (_, index) => [
    'app',
    {packageName: `app${index}`, size: '2x2'},
  ]);
  await openGallery({data: {layout: createLayout(...entries)}});

  await pressButton('Add NFC');

  expect(screen.getByText(/^Your panel is full at 200 tiles/)).toBeOnTheScreen();
});

describe('the app picker', () => {
  test('adds the app that a search without accents finds', async () => {
    await openGallery({setUp: phone => phone.apps.install({label: 'Météo'})});
    await pressButton(/^Choose an app/);

    await search('Search apps', 'meteo');
    await pressControl('radio', 'Météo');

    expect(listTileLabels()).toContain('Météo, 1×1, page 1');
  });

  test('loads the apps again after a failure', async () => {
    const {phone} = await openGallery();
    const clearFault = phone.faults.inject('apps', 'listApps', 'unavailable');
    await pressButton(/^Choose an app/);
    clearFault();

    await pressButton('Try again');

    expect(screen.getByRole('radio', {name: 'Browser'})).toBeOnTheScreen();
  });
});
