import type {Connectivity, ConnectivityState, RadioStatus} from '../../../src/device/Connectivity';
import {DeviceError} from '../../../src/device/DeviceError';
import type {RadioKey} from '../../../src/domain/tileKeys';
import type {System} from '../system/createSystem';

const MAX_WRITABLE_API_LEVELS: Partial<Record<RadioKey, number>> = {wifi: 28, bluetooth: 32};

export function createFakeConnectivity(system: System) {
  const {apiLevel, preset, grants} = system;
  const radios = system.createSavedRecord<ConnectivityState>('connectivity', {
    wifi: 'on',
    mobile_data: 'on',
    bluetooth: 'off',
    nfc: preset.hasNfc ? 'off' : 'unsupported',
    location: 'on',
    hotspot: 'off',
  });
  let isIgnoringWrites = false;

  const getState = () => ({...radios});

  const module: Connectivity = {
    ...system.createObservable(getState),
    async setEnabled(radio, isOn) {
      if (radios[radio] === 'unsupported' || apiLevel > (MAX_WRITABLE_API_LEVELS[radio] ?? 0)) {
        throw new DeviceError('unsupported', `Radio "${radio}" is not writable on API ${apiLevel}`);
      }
      if (radio === 'bluetooth') {
        grants.assertGranted('bluetooth');
      }
      if (!isIgnoringWrites) {
        radios[radio] = isOn ? 'on' : 'off';
      }
      return getState();
    },
  };

  const controls = {
    getState,
    setStatus(radio: RadioKey, status: RadioStatus) {
      radios[radio] = status;
    },
    setIgnoringWrites(value: boolean) {
      isIgnoringWrites = value;
    },
  };

  return {module, controls};
}
