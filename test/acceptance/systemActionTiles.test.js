import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/appActions';
import {createLayout, getTile, press, queryPanel, renderPanel} from '../support/renderPanel';

const data = {layout: createLayout('screenshot', 'lock_screen', 'power_menu')};

test.each([
  ['Screenshot', 'screenshot'],
  ['Lock screen', 'lock_screen'],
  ['Power menu', 'power_menu'],
])('%s runs with the panel removed', async (label, action) => {
  const {phone} = await renderPanel({data});

  await press(getTile(label));

  expect(phone.systemActions.getPerformed()).toEqual([action]);
  expect(queryPanel()).toBeNull();
});

test('without accessibility access, a tap opens the explanation', async () => {
  const setUp = ({permissions}) => permissions.revoke('accessibility');
  const {phone} = await renderPanel({data, setUp});
  expect(getTile('Screenshot')).toHaveAccessibleName('Screenshot, Needs access');

  await press(getTile('Screenshot'));

  expect(phone.appWindow.getLaunchTarget()).toBe('permission:accessibility');
});

test('an enabled service that is not connected leads to its settings page', async () => {
  const setUp = ({systemActions}) => systemActions.setConnected(false);
  const {phone} = await renderPanel({data, setUp});

  await press(getTile('Screenshot'));
  await pressButton('Settings');

  expect(phone.screen.getForeground().title).toBe('Accessibility');
});

test('a tile that Advanced Protection blocks says so', async () => {
  await renderPanel({data, setUp: ({systemActions}) => systemActions.setBlockedByPolicy(true)});

  await press(getTile('Power menu'));

  expect(getTile('Power menu')).toHaveAccessibleName('Power menu, Blocked');
  expect(screen.getByText(/Advanced Protection is on/)).toBeOnTheScreen();
});

test('Android 8 supports only the power menu', async () => {
  await renderPanel({data, preset: 'basic-26'});

  expect(getTile('Screenshot')).toHaveAccessibleName('Screenshot, Not supported');
  expect(getTile('Lock screen')).toHaveAccessibleName('Lock screen, Not supported');
  expect(getTile('Power menu')).toHaveAccessibleName('Power menu, Direct');
});

test('a refused action is reported', async () => {
  const {phone} = await renderPanel({data});
  phone.faults.inject('systemActions', 'perform', 'unavailable');

  await press(getTile('Screenshot'));

  expect(screen.getByText("Screenshot isn't responding. Try again.")).toBeOnTheScreen();
});
