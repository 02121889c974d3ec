import {DeviceError} from '../../../src/device/DeviceError';
import type {Torch, TorchState} from '../../../src/device/Torch';
import {clampInteger} from '../core/clampInteger';
import type {System} from '../system/createSystem';

export function createFakeTorch(system: System, isOwnCameraActive: () => boolean) {
  const maxLevel = system.apiLevel >= 33 ? system.preset.maxTorchLevel : 1;
  const defaultLevel = Math.ceil(maxLevel / 2);
  let isSupported = true;
  let isCameraBusy = false;
  /** Null while off. Android forgets the level when the torch turns off. */
  let level: number | null = null;

  const isAvailable = () => isSupported && !isCameraBusy && !isOwnCameraActive();

  const getState = (): TorchState => ({
    isSupported,
    isAvailable: isAvailable(),
    isOn: level !== null,
    level: level ?? defaultLevel,
    maxLevel: isSupported ? maxLevel : 1,
  });

  function setEnabled(isOn: boolean) {
    level = isOn ? (level ?? defaultLevel) : null;
  }

  function assertAvailable() {
    if (!isSupported) {
      throw new DeviceError('unsupported', 'No camera has a flash unit');
    }
    if (!isAvailable()) {
      throw new DeviceError('unavailable', 'The camera is in use');
    }
  }

  system.events.processKilled.subscribe(() => setEnabled(false));
  system.events.changed.subscribe(() => isAvailable() || setEnabled(false));

  const module: Torch = {
    ...system.createObservable(getState),
    async setEnabled(isOn) {
      assertAvailable();
      setEnabled(isOn);
      return getState();
    },
    async setLevel(value) {
      assertAvailable();
      level = clampInteger(value, 1, maxLevel);
      return getState();
    },
  };

  const controls = {
    getState,
    /** The system's own tile. */
    setEnabled,
    setCameraBusy(value: boolean) {
      isCameraBusy = value;
    },
    setSupported(value: boolean) {
      isSupported = value;
    },
  };

  return {module, controls};
}
