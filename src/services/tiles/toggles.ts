import type {RingMode} from '../../domain/sound';
import type {RadioKey, ToggleKey} from '../../domain/tileKeys';
import type {DeviceSnapshot} from '../../store/deviceStore';
import {writeAutoRotate, writeRadio} from '../deviceWrites';
import type {Notice} from '../notice';
import {setDnd, setRingMode} from '../ringerAndDnd';
import type {Runtime} from '../runtime';
import {toggleFlashlight} from './flashlight';
import {
  createSettingsAction,
  describeIgnoredWrite,
  explainPermission,
  runTileAction,
} from './runTileAction';
import {createTileStatus, readOnOff, type TileReading, type TileStatus} from './tileStatus';

interface ToggleBehavior {
  read(snapshot: DeviceSnapshot): TileReading;
  toggle(runtime: Runtime): Promise<Notice | void>;
}

function createRadioBehavior(radio: RadioKey): ToggleBehavior {
  return {
    read({connectivity}) {
      const status = connectivity?.[radio];
      const isKnown = status === 'on' || status === 'off';
      return isKnown ? readOnOff(status === 'on') : {hasHardware: status !== 'unsupported'};
    },
    async toggle(runtime) {
      const isOn = (await runtime.mirrors.connectivity.readFresh())[radio] !== 'on';
      const result = await writeRadio(runtime, radio, isOn);
      if (result && (result[radio] === 'on') !== isOn) {
        return describeIgnoredWrite(runtime, radio);
      }
    },
  };
}

const RING_MODE_READINGS: Record<RingMode, TileReading> = {
  ring: {icon: 'bell', statusText: 'Ring'},
  vibrate: {icon: 'vibrate', statusText: 'Vibrate', isActive: true},
  silent: {icon: 'bell-off', statusText: 'Silent', isActive: true, permission: 'dndAccess'},
};

const NEXT_RING_MODES: Record<RingMode, RingMode> = {
  ring: 'vibrate',
  vibrate: 'silent',
  silent: 'ring',
};

const ringModeBehavior: ToggleBehavior = {
  read: ({audio}) =>
    audio ? {...RING_MODE_READINGS[audio.ringMode], hasHardware: !audio.isVolumeFixed} : {},
  async toggle(runtime) {
    const nextMode = NEXT_RING_MODES[(await runtime.mirrors.audio.readFresh()).ringMode];
    const hasDndAccess = runtime.deviceStore.getState().permissions?.dndAccess ?? true;
    // Skipping silent keeps the tile useful without the grant; stopping at it would trap vibrate.
    const shouldSkipSilent = nextMode === 'silent' && !hasDndAccess;
    const ringMode = shouldSkipSilent ? 'ring' : nextMode;
    const result = await setRingMode(runtime, ringMode);
    if (result && result.ringMode !== ringMode) {
      return describeIgnoredWrite(runtime, 'ring_mode');
    }
    if (shouldSkipSilent) {
      return {
        message: 'Silent mode needs Do Not Disturb access.',
        action: {label: 'Allow', run: () => explainPermission(runtime, 'dndAccess')},
      };
    }
  },
};

const dndBehavior: ToggleBehavior = {
  read: ({dnd}) => readOnOff(dnd?.isOn),
  async toggle(runtime) {
    const isOn = !(await runtime.mirrors.dnd.readFresh()).isOn;
    const result = await setDnd(runtime, isOn);
    if (result?.isOn === true && !isOn) {
      return {
        message: 'Do Not Disturb was turned on elsewhere. Turn it off in Settings.',
        shortMessage: 'Set elsewhere',
        action: createSettingsAction(runtime, 'dnd'),
      };
    }
    if (result?.isOn === false && isOn) {
      return describeIgnoredWrite(runtime, 'dnd');
    }
  },
};

const rotationBehavior: ToggleBehavior = {
  read: ({display}) => readOnOff(display?.isAutoRotate),
  async toggle(runtime) {
    const isAutoRotate = !(await runtime.mirrors.display.readFresh()).isAutoRotate;
    const result = await writeAutoRotate(runtime, isAutoRotate);
    if (result && result.isAutoRotate !== isAutoRotate) {
      return describeIgnoredWrite(runtime, 'rotation');
    }
  },
};

const flashlightBehavior: ToggleBehavior = {
  read: ({torch}) => (torch?.isSupported === false ? {hasHardware: false} : readOnOff(torch?.isOn)),
  toggle: toggleFlashlight,
};

const TOGGLE_BEHAVIORS: Record<ToggleKey, ToggleBehavior> = {
  wifi: createRadioBehavior('wifi'),
  mobile_data: createRadioBehavior('mobile_data'),
  bluetooth: createRadioBehavior('bluetooth'),
  nfc: createRadioBehavior('nfc'),
  location: createRadioBehavior('location'),
  hotspot: createRadioBehavior('hotspot'),
  ring_mode: ringModeBehavior,
  dnd: dndBehavior,
  rotation: rotationBehavior,
  flashlight: flashlightBehavior,
};

export function getToggleStatus(
  key: ToggleKey,
  apiLevel: number,
  snapshot: DeviceSnapshot,
): TileStatus {
  return createTileStatus(key, apiLevel, snapshot, TOGGLE_BEHAVIORS[key].read(snapshot));
}

/** What a tap on the tile does, in the panel and in the home-screen widget. Never rejects. */
export function pressToggle(runtime: Runtime, key: ToggleKey): Promise<Notice | void> {
  const {device, deviceStore} = runtime;
  const status = getToggleStatus(key, device.info.apiLevel, deviceStore.getState());
  return runTileAction(runtime, status, () => TOGGLE_BEHAVIORS[key].toggle(runtime));
}
