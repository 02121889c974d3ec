import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_THEME} from '../../src/domain/builtInThemes';
import {pressButton, pressControl} from './appActions';
import {renderPhone} from './renderPhone';
import {runAndSettle} from './startPhone';

/** One of the user's own themes, as it is stored. */
export function createOwnTheme(fields) {
  return {
    ...DEFAULT_THEME,
    id: 'night-blue',
    name: 'Night Blue',
    builtIn: false,
    accent: '#7FB2FF',
    ...fields,
  };
}

export const selectOption = name => pressControl('radio', name);

/** Shows the Themes tab. Takes the options of `startPhone`. */
export async function renderGallery(options) {
  const session = await renderPhone(options);
  await pressControl('tab', /Themes/);
  return session;
}

/** A gallery card. Its accessible name may go on with "active" or "needs Pro". */
export const openTheme = name => pressButton(new RegExp(`^${name}(,|$)`));

/** Shows the editor for the theme named `name`. Takes the options of `startPhone`. */
export async function renderEditor(name, options) {
  const session = await renderGallery(options);
  await openTheme(name);
  return session;
}

export async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}

export async function saveAsMyTheme(name) {
  await pressButton('Save as my theme');
  await enterText('Theme name', name);
  await pressButton('Save');
}

export async function chooseMenuItem(title) {
  await pressButton('More options');
  await pressButton(title);
}

export const getSavedThemes = runtime => runtime.dataStore.getState().themes;
export const getActiveThemeId = runtime => runtime.dataStore.getState().settings.activeThemeId;
