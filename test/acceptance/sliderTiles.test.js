import {fireEvent, screen} from '@testing-library/react-native';
import {
  createLayout,
  dragSlider,
  getSlider,
  getTile,
  moveSlider,
  openPanel,
  press,
  renderPanel,
} from '../support/renderPanel';
import {runAndSettle} from '../support/startPhone';

describe('volume', () => {
  test.each([
    ['Media volume', 'media'],
    ['Ring volume', 'ring'],
    ['Alarm volume', 'alarm'],
    ['Notification volume', 'notification'],
  ])('%s sets the %s stream', async (label, stream) => {
    const {phone} = await renderPanel();

    await dragSlider(label, 3);

    expect(phone.audio.getState().volumes[stream].value).toBe(3);
  });

  test('a TalkBack adjustment sets the volume', async () => {
    const {phone} = await renderPanel();

    await fireEvent(getSlider('Media volume'), 'valueChange', 4);
    await runAndSettle();

    expect(phone.audio.getState().volumes.media.value).toBe(4);
  });

  test('a slow phone gets one write at a time, and the last value', async () => {
    const {phone} = await renderPanel();
    const releaseWrites = phone.faults.hold('audio', 'setVolume');
    await moveSlider('Media volume', 1, 2, 3, 4, 5);
    expect(phone.getCalls('audio', 'setVolume')).toHaveLength(1);

    await runAndSettle(releaseWrites);

    expect(phone.getCalls('audio', 'setVolume').map(call => call.args[1])).toEqual([1, 5]);
  });

  test('in silent mode without DND access the ring slider reverts and explains', async () => {
    const {phone} = await renderPanel({
      setUp({audio, permissions}) {
        audio.setRingMode('silent');
        permissions.revoke('dndAccess');
      },
    });

    await dragSlider('Ring volume', 4);
    await openPanel(phone);

    expect(phone.getCalls('appWindow', 'open')[0].args).toEqual(['permission:dndAccess']);
    expect(getTile('Ring volume')).toHaveAccessibleName('Ring volume, 0%, Needs access');
  });

  test('linked streams show the same value after one write', async () => {
    const {phone} = await renderPanel({preset: 'xiaomi-30'});

    await dragSlider('Ring volume', 2);

    expect(getSlider('Ring volume').props.value).toBe(2);
    expect(getSlider('Notification volume').props.value).toBe(2);
    expect(phone.getCalls('audio', 'setVolume')).toHaveLength(1);
  });

  test('a volume that the phone caps returns to the cap, with a reason', async () => {
    await renderPanel({setUp: ({audio}) => audio.configure({maxWritableMediaVolume: 20})});

    await dragSlider('Media volume', 25);

    expect(getSlider('Media volume')).toHaveAccessibilityValue({text: '80%'});
    expect(screen.getByText(/didn't accept the change to Media volume/)).toBeOnTheScreen();
  });

  test('a 1×1 tile reveals a full-width slider', async () => {
    const layout = createLayout(['volume_media', {size: '1x1'}]);
    const {phone} = await renderPanel({data: {layout}});

    await press(getTile('Media volume'));
    await dragSlider('Media volume', 7);

    expect(phone.audio.getState().volumes.media.value).toBe(7);
  });
});

describe('brightness', () => {
  test('100% writes a maximum of 2047 and reads 100% on the next open', async () => {
    const {phone} = await renderPanel({preset: 'xiaomi-30'});

    await dragSlider('Brightness', 100);
    await runAndSettle(() => phone.screen.pressBack());
    await openPanel(phone);

    expect(phone.display.getState().brightness).toBe(2047);
    expect(getSlider('Brightness')).toHaveAccessibilityValue({text: '100%'});
  });

  test('the Auto switch turns adaptive brightness on', async () => {
    const {phone} = await renderPanel();

    await press(screen.getByRole('switch', {name: 'Auto brightness'}));

    expect(phone.display.getState().isAdaptive).toBe(true);
    expect(screen.getByRole('switch', {name: 'Auto brightness'})).toBeChecked();
  });

  test('a card on five columns leaves the Auto switch to its sheet', async () => {
    await renderPanel({data: {layout: {...createLayout('brightness'), gridCols: 5}}});
    expect(screen.queryByRole('switch', {name: 'Auto brightness'})).toBeNull();

    await press(getTile('Brightness'));

    expect(screen.getByRole('switch', {name: 'Auto brightness'})).toBeOnTheScreen();
  });

  test('a drag turns adaptive brightness off, so that the value holds', async () => {
    const {phone} = await renderPanel({setUp: ({display}) => display.setState({isAdaptive: true})});

    await dragSlider('Brightness', 60, 75);

    expect(phone.display.getState()).toMatchObject({isAdaptive: false, brightness: 68});
  });
});
