import {createFakePhone} from '../fakes/createFakePhone';
import {BACKGROUND_ROWS} from './rows/backgroundRows';
import {BILLING_ROWS} from './rows/billingRows';
import {HOME_ROWS} from './rows/homeRows';
import {SETTINGS_ROWS} from './rows/settingsRows';
import {THEME_ROWS} from './rows/themeRows';
import {TILE_ROWS} from './rows/tileRows';
import {TOGGLE_ROWS} from './rows/toggleRows';

const ROWS = [
  BACKGROUND_ROWS,
  BILLING_ROWS,
  HOME_ROWS,
  SETTINGS_ROWS,
  THEME_ROWS,
  TILE_ROWS,
  TOGGLE_ROWS,
].flat();
const NON_MODULE_NAMES = ['info', 'keyValueStore', 'views'];

/** The fake device has the type `Device`, so it gains every method that the interface gains. */
function listAsynchronousMethods() {
  return Object.entries(createFakePhone().device)
    .filter(([moduleName]) => !NON_MODULE_NAMES.includes(moduleName))
    .flatMap(([moduleName, deviceModule]) =>
      Object.keys(deviceModule)
        .filter(methodName => !methodName.startsWith('subscribe'))
        .map(methodName => `${moduleName}.${methodName}`),
    );
}

test('every asynchronous device method has exactly one fault row', () => {
  expect(ROWS.map(row => row.method).sort()).toEqual(listAsynchronousMethods().sort());
});
