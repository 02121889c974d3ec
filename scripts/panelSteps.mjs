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

/** Adds a profile that changes nothing for each name. Their ids are `profile-0`, `profile-1`, ... */
export function addProfiles(page, names) {
  const profiles = names.map((name, index) => ({
    id: `profile-${index}`,
    name,
    builtIn: false,
    icon: 'star',
    ringMode: 'leave',
    brightness: null,
    dnd: 'leave',
    rotation: 'leave',
    themeId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
  }));
  return page.evaluate(added => {
    const {dataStore} = window.sidelight.runtime;
    dataStore.commit({profiles: [...dataStore.getState().profiles, ...added]});
  }, profiles);
}

export function pressButton(page, name) {
  return getPanelWindow(page).getByRole('button', {name}).click();
}

export const atEverySize = key => [`${key}:2x2`, `${key}:2x1`, key];
