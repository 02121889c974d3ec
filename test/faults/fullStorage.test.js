import {screen} from '@testing-library/react-native';

import {createLayout, getTile, renderPanel} from '../support/renderPanel';
import {expectText, press, pressLabel, renderApp} from './steps';
import {loadStoredData} from './storedData';

async function turnOffWithFullStorage() {
  const session = await renderApp();
  session.phone.keyValueStore.throwAfterWrites(0);
  await pressLabel('Control panel');
  return session;
}

test('with full storage, the panel can be turned on', async () => {
  const {phone} = await renderApp({
    isReady: false,
    setUp: ({permissions}) => permissions.grantAll(),
  });
  phone.keyValueStore.throwAfterWrites(0);

  await pressLabel('Turn on control panel');

  expectText('Running');
  expect(screen.queryByText(/^Couldn't start/)).toBeNull();
});

test('with full storage, the panel can be turned off', async () => {
  await turnOffWithFullStorage();

  expectText('Off');
});

test('a switch that could not be stored is stored with the next change', async () => {
  const {phone} = await turnOffWithFullStorage();
  phone.keyValueStore.clearFault();

  await pressLabel(/^Handle,/);
  await pressLabel('Left');

  expect(loadStoredData(phone).settings.serviceEnabled).toBe(false);
});

test('with full storage, Do Not Disturb that came with silent mode can be turned off', async () => {
  const {phone} = await renderPanel({
    data: {layout: createLayout('ring_mode', 'dnd')},
    setUp: ({audio}) => audio.setRingMode('vibrate'),
  });
  phone.keyValueStore.throwAfterWrites(0);
  await press(getTile('Sound'));

  await press(getTile('Do Not Disturb'));

  expect(phone.audio.getState().ringMode).toBe('vibrate');
});
