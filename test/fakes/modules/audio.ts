import type {Audio, AudioState, StreamVolume} from '../../../src/device/Audio';
import type {RingMode, VolumeStream} from '../../../src/domain/sound';
import {clampInteger} from '../core/clampInteger';
import type {System} from '../system/createSystem';
import type {FakeDnd} from './dnd';

interface AudioBehavior {
  areStreamsLinked: boolean;
  isSilentCoupledWithDnd: boolean;
  isVolumeFixed: boolean;
  /** As Android 17 does in the background. */
  isIgnoringWrites: boolean;
  /** The safe-volume limit. */
  maxWritableMediaVolume: number;
}

export function createFakeAudio(system: System, dnd: FakeDnd) {
  const {preset, grants, createSavedRecord} = system;
  const behavior: AudioBehavior = {
    areStreamsLinked: preset.areStreamsLinked,
    isSilentCoupledWithDnd: preset.isSilentCoupledWithDnd,
    isVolumeFixed: false,
    isIgnoringWrites: false,
    maxWritableMediaVolume: preset.maxMediaVolume,
  };
  const ringer = createSavedRecord<{mode: RingMode}>('ringer', {mode: 'ring'});
  const volumes = createSavedRecord<Record<VolumeStream, number>>('volumes', {
    media: Math.round(preset.maxMediaVolume * 0.6),
    ring: Math.round(preset.maxRingVolume * 0.7),
    notification: Math.round(preset.maxRingVolume * 0.7),
    alarm: Math.round(preset.maxRingVolume * 0.8),
  });

  const followsRinger = (stream: VolumeStream) => stream === 'ring' || stream === 'notification';
  const resolveStream = (stream: VolumeStream) =>
    behavior.areStreamsLinked && stream === 'notification' ? 'ring' : stream;
  const getRingMode = (): RingMode =>
    behavior.isSilentCoupledWithDnd && dnd.controls.getState().isOn ? 'silent' : ringer.mode;

  function getVolume(stream: VolumeStream): StreamVolume {
    const isMuted = followsRinger(stream) && getRingMode() !== 'ring';
    return {
      value: isMuted ? 0 : volumes[resolveStream(stream)],
      min: stream === 'alarm' && system.apiLevel >= 28 ? 1 : 0,
      max: stream === 'media' ? preset.maxMediaVolume : preset.maxRingVolume,
    };
  }

  const getState = (): AudioState => ({
    ringMode: getRingMode(),
    isVolumeFixed: behavior.isVolumeFixed,
    volumes: {
      media: getVolume('media'),
      ring: getVolume('ring'),
      alarm: getVolume('alarm'),
      notification: getVolume('notification'),
    },
  });

  function setRingMode(mode: RingMode) {
    if (behavior.isSilentCoupledWithDnd) {
      dnd.followRinger(mode === 'silent');
    }
    // A coupled phone is silent for as long as DND is on, and then returns to its previous mode.
    if (mode !== 'silent' || !behavior.isSilentCoupledWithDnd) {
      ringer.mode = mode;
    }
  }

  function setVolume(stream: VolumeStream, value: number) {
    const {min, max} = getVolume(stream);
    const clampedValue = clampInteger(value, min, max);
    if (resolveStream(stream) !== 'ring') {
      volumes[stream] = clampedValue;
    } else if (clampedValue > 0) {
      volumes.ring = clampedValue;
      setRingMode('ring');
    } else if (getRingMode() === 'ring') {
      setRingMode('vibrate');
    }
  }

  function applyWrite(needsDndAccess: boolean, write: () => void) {
    if (!behavior.isVolumeFixed && !behavior.isIgnoringWrites) {
      if (needsDndAccess) {
        grants.assertGranted('dndAccess');
      }
      write();
    }
    return getState();
  }

  const module: Audio = {
    ...system.createObservable(getState),
    setVolume: async (stream, value) =>
      applyWrite(followsRinger(stream) && getRingMode() === 'silent' && value > 0, () => {
        const limit = stream === 'media' ? behavior.maxWritableMediaVolume : Infinity;
        setVolume(stream, Math.min(value, limit));
      }),
    setRingMode: async mode =>
      applyWrite((mode === 'silent') !== (getRingMode() === 'silent'), () => setRingMode(mode)),
  };

  const controls = {
    getState,
    setVolume,
    setRingMode,
    configure: (changes: Partial<AudioBehavior>) => {
      Object.assign(behavior, changes);
    },
    setIgnoringWrites(value: boolean) {
      behavior.isIgnoringWrites = value;
    },
  };

  return {module, controls};
}
