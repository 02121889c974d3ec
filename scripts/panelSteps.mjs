import {getPanelWindow} from '../test/e2e/support/actions.mjs';

const SIZES = {'1x1': {w: 1, h: 1}, '2x1': {w: 2, h: 1}, '2x2': {w: 2, h: 2}};

/** Each entry is `key` (1×1), `key:size` or `app:size:packageName`. */
export function setTiles(page, entries, grid = {}) {
  const tiles = entries.map((entry, index) => {
    const [key, size = '1x1', packageName = null] = entry.split(':');
    const placement = {pageGroup: 0, col: 0, row: 0, ...SIZES[size]};
    return {id: `tile-${index}`, kind: 'toggle', key, packageName, ...placement};
  });
  return changeLayout(page, {tiles, ...grid});
}

export function changeLayout(page, changes) {
  return page.evaluate(layoutChanges => {
    const {dataStore} = window.sidelight.runtime;
    dataStore.commit({layout: {...dataStore.getState().layout, ...layoutChanges}});
  }, changes);
}

export function changeSettings(page, changes) {
  return page.evaluate(
    settings => window.sidelight.runtime.dataStore.updateSettings(settings),
    changes,
  );
}

/** Stores a profile for each `[name, icon]`, with the ids `own-0`, `own-1` and so on. */
export function setOwnProfiles(page, entries) {
  const profiles = entries.map(([name, icon], index) => ({
    id: `own-${index}`,
    name,
    icon,
    builtIn: false,
    ringMode: 'vibrate',
    brightness: 100,
    dnd: 'off',
    rotation: 'off',
    themeId: null,
    createdAt: new Date(index).toISOString(),
  }));
  return page.evaluate(
    items => window.sidelight.runtime.dataStore.commit({profiles: items}),
    profiles,
  );
}

export function pressButton(page, name) {
  return getPanelWindow(page).getByRole('button', {name}).click();
}

export const atEverySize = key => [`${key}:2x2`, `${key}:2x1`, key];
