import {convertBrightnessToPercent, convertPercentToBrightness} from '../../domain/brightness';
import type {VolumeStream} from '../../domain/sound';
import type {SliderKey} from '../../domain/tileKeys';
import type {DeviceSnapshot} from '../../store/deviceStore';
import {writeAdaptiveBrightness, writeBrightness, writeVolume} from '../deviceWrites';
import type {Notice} from '../notice';
import type {Runtime} from '../runtime';
import {describeIgnoredWrite, runTileAction} from './runTileAction';
import {createTileStatus, type TileReading, type TileStatus} from './tileStatus';

interface SliderRange {
  value: number;
  min: number;
  max: number;
}

export type SliderStatus = TileStatus & SliderRange;

interface SliderBehavior {
  moduleName: 'audio' | 'display';
  /** Null while the phone's state is unknown. */
  read(snapshot: DeviceSnapshot): (TileReading & SliderRange) | null;
  setValue(runtime: Runtime, value: number): Promise<Notice | void>;
}

const UNKNOWN_RANGE: SliderRange = {value: 0, min: 0, max: 1};

export function formatSliderPercent({value, max}: Omit<SliderRange, 'min'>): string {
  return `${Math.round((100 * value) / max)}%`;
}

const brightnessBehavior: SliderBehavior = {
  moduleName: 'display',
  read: ({display}) =>
    display
      ? {
          value: convertBrightnessToPercent(display.brightness, display.maxBrightness),
          min: 0,
          max: 100,
        }
      : null,
  async setValue(runtime, percent) {
    const {isAdaptive, maxBrightness} = await runtime.mirrors.display.readFresh();
    const brightness = convertPercentToBrightness(percent, maxBrightness);
    // Adaptive mode would overwrite the value, at a moment that differs by manufacturer.
    const [, result] = await Promise.all([
      isAdaptive && writeAdaptiveBrightness(runtime, false),
      writeBrightness(runtime, brightness),
    ]);
    if (result && result.brightness !== brightness) {
      return describeIgnoredWrite(runtime, 'brightness');
    }
  },
};

function createVolumeBehavior(stream: VolumeStream): SliderBehavior {
  const followsRingMode = stream === 'ring' || stream === 'notification';
  return {
    moduleName: 'audio',
    read({audio}) {
      if (!audio) {
        return null;
      }
      // Raising a silenced stream leaves silent mode, which Android treats as a DND change.
      const isSilenced = followsRingMode && audio.ringMode === 'silent';
      return {
        ...audio.volumes[stream],
        hasHardware: !audio.isVolumeFixed,
        permission: isSilenced ? 'dndAccess' : undefined,
      };
    },
    async setValue(runtime, value) {
      await runtime.mirrors.audio.readFresh();
      const result = await writeVolume(runtime, stream, value);
      if (result && result.volumes[stream].value !== value) {
        return describeIgnoredWrite(runtime, `volume_${stream}`);
      }
    },
  };
}

const SLIDER_BEHAVIORS: Record<SliderKey, SliderBehavior> = {
  brightness: brightnessBehavior,
  volume_media: createVolumeBehavior('media'),
  volume_ring: createVolumeBehavior('ring'),
  volume_alarm: createVolumeBehavior('alarm'),
  volume_notification: createVolumeBehavior('notification'),
};

export function getSliderStatus(
  key: SliderKey,
  apiLevel: number,
  snapshot: DeviceSnapshot,
): SliderStatus {
  const reading = SLIDER_BEHAVIORS[key].read(snapshot);
  const {value, min, max} = reading ?? UNKNOWN_RANGE;
  const statusText = reading ? formatSliderPercent(reading) : '';
  return {...createTileStatus(key, apiLevel, snapshot, {...reading, statusText}), value, min, max};
}

function getCurrentStatus({device, deviceStore}: Runtime, key: SliderKey): SliderStatus {
  return getSliderStatus(key, device.info.apiLevel, deviceStore.getState());
}

/** Writes `value`, or for a locked slider opens the explanation. Never rejects. */
export function moveSlider(runtime: Runtime, key: SliderKey, value: number) {
  const {moduleName, read, setValue} = SLIDER_BEHAVIORS[key];
  return runTileAction(runtime, getCurrentStatus(runtime, key), async () => {
    if (read(runtime.deviceStore.getState())) {
      return setValue(runtime, value);
    }
    // `value` is on the scale of UNKNOWN_RANGE, so this move only reads the real range.
    await runtime.mirrors[moduleName].readFresh();
  });
}

export function toggleAdaptiveBrightness(runtime: Runtime) {
  return runTileAction(runtime, getCurrentStatus(runtime, 'brightness'), async () => {
    const isAdaptive = !(await runtime.mirrors.display.readFresh()).isAdaptive;
    const result = await writeAdaptiveBrightness(runtime, isAdaptive);
    if (result && result.isAdaptive !== isAdaptive) {
      return describeIgnoredWrite(runtime, 'brightness');
    }
  });
}
