import '@shopify/flash-list/jestSetup';
import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/appActions';
import {renderPhone} from '../support/renderPhone';
import {createOwnTheme, renderGallery, selectOption} from '../support/themeActions';

const queryCard = name => screen.queryByRole('button', {name});

test("Home's Theme row names the active theme and opens the gallery", async () => {
  await renderPhone({settings: {activeThemeId: 'voltage'}});

  await pressButton('Theme, Voltage');

  expect(queryCard('Voltage, active')).toBeOnTheScreen();
});

test('a style filter shows only the themes of that style', async () => {
  await renderGallery();

  await selectOption('Neon');

  expect(queryCard('Arcade')).toBeOnTheScreen();
  expect(queryCard(/^Frost/)).toBeNull();
});

test('a premium theme is marked as locked without Pro', async () => {
  await renderGallery();

  await selectOption('Neon');

  expect(queryCard('Outrun, needs Pro')).toBeOnTheScreen();
});

test('no theme is marked as locked with Pro', async () => {
  await renderGallery({settings: {isPro: true}});

  await selectOption('Neon');

  expect(queryCard('Outrun')).toBeOnTheScreen();
  expect(queryCard(/needs Pro/)).toBeNull();
});

test('an empty My themes offers to create a theme', async () => {
  await renderGallery();
  await selectOption('My themes');

  await pressButton('Create a theme');

  expect(screen.getByRole('heading', {name: 'New theme'})).toBeOnTheScreen();
});

test('1,000 saved themes render only the newest cards', async () => {
  const themes = Array.from({length: 1000}, (_, index) =>
    createOwnTheme({
      id: `own-${index}`,
      name: `Own ${index}`,
      createdAt: new Date(index * 1000).toISOString(),
    }),
  );

  await renderGallery({data: {themes}});

  const cards = screen.getAllByRole('button', {name: /^Own /});
  expect(cards[0]).toHaveAccessibleName('Own 999');
  expect(cards.length).toBeLessThan(60);
});

test('Dynamic explains its neutral colors when the wallpaper reports none', async () => {
  await renderGallery({setUp: phone => phone.wallpaper.setColors(null)});

  await selectOption('Dynamic');

  expect(screen.getByText(/this theme is neutral for now/)).toBeOnTheScreen();
});
