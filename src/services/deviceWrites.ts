import type {RingMode, VolumeStream} from '../domain/sound';
import type {RadioKey} from '../domain/tileKeys';
import type {Runtime} from './runtime';

// Each write shows at once, reverts when it fails, and resolves with the state read back, or with
// null when a later write to the same setting replaced it.

/** Level 0 is off. `'default'` turns the torch on at the phone's own level. */
export function writeTorch({device, mirrors}: Runtime, level: number | 'default') {
  const hasLevel = level !== 'default' && level > 0;
  return mirrors.torch.write({
    channel: 'level',
    predict: state => ({...state, isOn: level !== 0, level: hasLevel ? level : state.level}),
    perform: () => (hasLevel ? device.torch.setLevel(level) : device.torch.setEnabled(level !== 0)),
  });
}

export function writeRingMode({device, mirrors}: Runtime, ringMode: RingMode) {
  return mirrors.audio.write({
    channel: 'ringMode',
    predict: state => ({...state, ringMode}),
    perform: () => device.audio.setRingMode(ringMode),
  });
}

export function writeVolume({device, mirrors}: Runtime, stream: VolumeStream, value: number) {
  return mirrors.audio.write({
    channel: stream,
    predict: state => ({
      ...state,
      volumes: {...state.volumes, [stream]: {...state.volumes[stream], value}},
    }),
    perform: () => device.audio.setVolume(stream, value),
  });
}

export function writeDnd({device, mirrors}: Runtime, isOn: boolean) {
  return mirrors.dnd.write({
    channel: 'isOn',
    predict: () => ({isOn}),
    perform: () => device.dnd.setEnabled(isOn),
  });
}

export function writeAutoRotate({device, mirrors}: Runtime, isAutoRotate: boolean) {
  return mirrors.display.write({
    channel: 'isAutoRotate',
    predict: state => ({...state, isAutoRotate}),
    perform: () => device.display.setAutoRotate(isAutoRotate),
  });
}

export function writeAdaptiveBrightness({device, mirrors}: Runtime, isAdaptive: boolean) {
  return mirrors.display.write({
    channel: 'isAdaptive',
    predict: state => ({...state, isAdaptive}),
    perform: () => device.display.setAdaptive(isAdaptive),
  });
}

export function writeBrightness({device, mirrors}: Runtime, brightness: number) {
  return mirrors.display.write({
    channel: 'brightness',
    predict: state => ({...state, brightness}),
    perform: () => device.display.setBrightness(brightness),
  });
}

export function writeRadio({device, mirrors}: Runtime, radio: RadioKey, isOn: boolean) {
  return mirrors.connectivity.write({
    channel: radio,
    predict: state => ({...state, [radio]: isOn ? 'on' : 'off'}),
    perform: () => device.connectivity.setEnabled(radio, isOn),
  });
}
