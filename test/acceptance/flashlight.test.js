import {screen} from '@testing-library/react-native';
import {
  createLayout,
  dragSlider,
  getSlider,
  getTile,
  moveSlider,
  press,
  renderPanel,
} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

describe('levels', () => {
  test('a phone with levels has a slider that sets the level', async () => {
    const {phone} = await renderPanel({preset: 'samsung-34'});

    await dragSlider('Flashlight level', 2);

    expect(phone.torch.getState()).toMatchObject({isOn: true, level: 2});
  });

  test('a phone without levels has only on and off', async () => {
    const {phone} = await renderPanel({preset: 'basic-26'});

    await press(getTile('Flashlight'));

    expect(phone.torch.getState().isOn).toBe(true);
    expect(screen.queryByRole('slider', {name: 'Flashlight level'})).toBeNull();
  });

  test('the 1×1 tile reveals the slider when it turns the flashlight on', async () => {
    await renderPanel({preset: 'samsung-34', data: {layout: createLayout('flashlight')}});

    await press(getTile('Flashlight'));

    expect(getSlider('Flashlight level')).toHaveAccessibilityValue({text: '3 of 5'});
  });

  test('the flashlight comes back on at its last level', async () => {
    const {phone} = await renderPanel({preset: 'samsung-34'});
    await dragSlider('Flashlight level', 5);

    await press(getTile('Flashlight'));
    await press(getTile('Flashlight'));

    expect(phone.torch.getState()).toMatchObject({isOn: true, level: 5});
  });

  test('nothing is stored before the slider is released', async () => {
    const {phone} = await renderPanel({preset: 'samsung-34'});
    const writeCount = phone.keyValueStore.getWriteCount();

    await moveSlider('Flashlight level', 1, 2, 3);
    await runAndSettle();

    expect(phone.keyValueStore.getWriteCount()).toBe(writeCount);
  });
});

test('a torch that the system turned on shows as on and turns off', async () => {
  const {phone} = await renderPanel({setUp: ({torch}) => torch.setEnabled(true)});
  expect(getTile('Flashlight')).toHaveAccessibleName('Flashlight, On, Direct');

  await press(getTile('Flashlight'));

  expect(phone.torch.getState().isOn).toBe(false);
});

test('with the camera in use the tile stays off and says why', async () => {
  await renderPanel({setUp: ({torch}) => torch.setCameraBusy(true)});

  await press(getTile('Flashlight'));

  expect(getTile('Flashlight')).toHaveAccessibleName('Flashlight, Off, Direct');
  expect(screen.getByText('Another app is using the camera and its flash.')).toBeOnTheScreen();
});

test('a phone without a flash shows "Not supported"', async () => {
  await renderPanel({setUp: ({torch}) => torch.setSupported(false)});

  expect(getTile('Flashlight')).toHaveAccessibleName('Flashlight, Not supported');
});
