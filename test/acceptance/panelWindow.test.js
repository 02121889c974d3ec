import {fireEvent, screen} from '@testing-library/react-native';
import {
  createLayout,
  getTile,
  openPanel,
  press,
  queryPanel,
  renderPanel,
} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

describe('opening', () => {
  test('the panel is hidden until the handle is swiped', async () => {
    const {phone} = await renderPanel({isOpen: false});
    expect(queryPanel()).toBeNull();

    await openPanel(phone);

    expect(phone.overlay.getHandleOptions().side).toBe('right');
    expect(queryPanel()).toBeOnTheScreen();
  });

  test.each([
    ['top', 'flex-start'],
    ['center', 'center'],
    ['bottom', 'flex-end'],
  ])('the panel opens at the %s', async (panelPosition, justifyContent) => {
    await renderPanel({settings: {panelPosition}});

    expect(queryPanel().parent.parent).toHaveStyle({justifyContent});
  });

  test.each([
    ['slide', ['translateY']],
    ['fade', []],
    ['zoom', ['scale']],
    ['bounce', ['translateY', 'scale']],
  ])('the %s animation moves the panel with %j', async (openAnimation, expectedTransforms) => {
    await renderPanel({settings: {openAnimation}});

    const {transform = []} = queryPanel().props.style;
    expect(transform.flatMap(Object.keys)).toEqual(expectedTransforms);
  });

  test('the panel appears without waiting for any device read', async () => {
    const {phone} = await renderPanel({isOpen: false});
    phone.faults.inject('torch', 'getState', 'hang');
    phone.faults.inject('permissions', 'getState', 'hang');

    await openPanel(phone);

    expect(getTile('Flashlight')).toHaveAccessibleName('Flashlight, Off, Direct');
  });
});

describe('closing', () => {
  test.each([
    ['Back', phone => phone.screen.pressBack()],
    ['Home', phone => phone.screen.pressHome()],
    ['a tap outside', phone => phone.overlay.tapOutside()],
    ['an incoming call', phone => phone.screen.receiveCall()],
    ['the screen turning off', phone => phone.screen.turnOff()],
  ])('%s closes the panel', async (_, interrupt) => {
    const {phone} = await renderPanel();

    await runAndSettle(() => interrupt(phone));

    expect(phone.overlay.getState().panelPhase).toBe('closed');
    expect(queryPanel()).toBeNull();
  });

  test('a tap inside the reported bounds leaves the panel open', async () => {
    const {phone} = await renderPanel();
    const layout = {x: 12, y: 200, width: 336, height: 560};
    await fireEvent(queryPanel().parent, 'layout', {nativeEvent: {layout}});

    await runAndSettle(() => phone.overlay.tapAt(100, 300));

    expect(queryPanel()).toBeOnTheScreen();
  });

  test('a sheet does not come back with the next open', async () => {
    const {phone} = await renderPanel();
    await press(getTile('Brightness'));
    expect(screen.getByRole('button', {name: 'Close'})).toBeOnTheScreen();

    await runAndSettle(() => phone.screen.pressBack());
    await openPanel(phone);

    expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
  });
});

test('an empty layout offers to add tiles', async () => {
  const {phone} = await renderPanel({data: {layout: createLayout()}});

  await press(screen.getByRole('button', {name: 'Add tiles'}));

  expect(phone.getCalls('appWindow', 'open')[0].args).toEqual(['layout']);
});

test('a render error shows a card from which the panel can be restored', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {runtime} = await renderPanel();
  const snapshot = runtime.visibleDeviceStore.getState();
  await runAndSettle(() => runtime.visibleDeviceStore.setState({audio: {}}));
  await runAndSettle(() => runtime.visibleDeviceStore.setState(snapshot));

  await press(screen.getByRole('button', {name: 'Try again'}));

  expect(getTile('Wi-Fi')).toBeOnTheScreen();
  consoleError.mockRestore();
});
