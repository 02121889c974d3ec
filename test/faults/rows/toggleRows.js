import {dragSlider} from '../../support/renderPanel';
import {runAndSettle} from '../../support/startPhone';
import {
  expectLabel,
  expectTileNotice,
  pressLabel,
  reopenPanel,
  startWithTile,
  tapTile,
} from '../steps';

function createToggleRow(method, key, label, expectSuccess) {
  return {
    method,
    start: startWithTile(key),
    act: tapTile(label),
    expectFailure: expectTileNotice(label),
    expectSuccess,
  };
}

function createSliderRow(method, key, label, value, expectSuccess) {
  return {
    method,
    start: startWithTile(key),
    async act(session) {
      await reopenPanel(session);
      await dragSlider(label, value);
    },
    expectFailure: expectTileNotice(label),
    expectSuccess,
  };
}

const expectTorchOn = ({phone}) => expect(phone.torch.getState().isOn).toBe(true);
const expectVibrate = ({phone}) => expect(phone.audio.getState().ringMode).toBe('vibrate');
const expectDndOn = ({phone}) => expect(phone.dnd.getState().isOn).toBe(true);
const expectRotationOn = ({phone}) => expect(phone.display.getState().isAutoRotate).toBe(true);

export const TOGGLE_ROWS = [
  createToggleRow('torch.getState', 'flashlight', 'Flashlight', expectTorchOn),
  createToggleRow('torch.setEnabled', 'flashlight', 'Flashlight', expectTorchOn),
  {
    method: 'torch.setLevel',
    unusedOn: ['xiaomi-30', 'basic-26'],
    start: startWithTile('flashlight', {settings: {torchLevel: 2}}),
    act: tapTile('Flashlight'),
    expectFailure: expectTileNotice('Flashlight'),
    expectSuccess: ({phone}) =>
      expect(phone.torch.getState()).toMatchObject({isOn: true, level: 2}),
  },
  createToggleRow('audio.getState', 'ring_mode', 'Sound', expectVibrate),
  createToggleRow('audio.setRingMode', 'ring_mode', 'Sound', expectVibrate),
  createSliderRow('audio.setVolume', 'volume_media', 'Media volume', 3, ({phone}) =>
    expect(phone.audio.getState().volumes.media.value).toBe(3),
  ),
  createToggleRow('dnd.getState', 'dnd', 'Do Not Disturb', expectDndOn),
  createToggleRow('dnd.setEnabled', 'dnd', 'Do Not Disturb', expectDndOn),
  createToggleRow('display.getState', 'rotation', 'Auto-rotate', expectRotationOn),
  createToggleRow('display.setAutoRotate', 'rotation', 'Auto-rotate', expectRotationOn),
  createSliderRow('display.setBrightness', 'brightness', 'Brightness', 100, ({phone}) => {
    const {brightness, maxBrightness} = phone.display.getState();
    expect(brightness).toBe(maxBrightness);
  }),
  {
    method: 'display.setAdaptive',
    start: startWithTile('brightness'),
    async act(session) {
      await reopenPanel(session);
      await pressLabel('Auto brightness');
    },
    expectFailure: expectTileNotice('Brightness'),
    expectSuccess: ({phone}) => expect(phone.display.getState().isAdaptive).toBe(true),
  },
  {
    method: 'connectivity.getState',
    start: startWithTile('bluetooth'),
    act: reopenPanel,
    // The tile claims neither On nor Off.
    expectFailure: () => expectLabel(/^Bluetooth, (Direct|Opens panel)$/),
    expectSuccess: () => expectLabel(/^Bluetooth, Off/),
  },
  {
    ...createToggleRow('connectivity.setEnabled', 'bluetooth', 'Bluetooth', ({phone}) =>
      expect(phone.connectivity.getState().bluetooth).toBe('on'),
    ),
    unusedOn: ['pixel-36', 'samsung-34'],
  },
  {
    method: 'haptics.perform',
    start: startWithTile('rotation'),
    act: tapTile('Auto-rotate'),
    expectFailure: expectRotationOn,
    reset: ({phone}) => runAndSettle(() => phone.display.setState({isAutoRotate: false})),
    expectSuccess: ({phone}) => expect(phone.haptics.getEffects()).toEqual(['toggle']),
  },
];
