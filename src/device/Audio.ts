import type {RingMode, VolumeStream} from '../domain/sound';
import type {Observable} from './Observable';

export interface StreamVolume {
  value: number;
  min: number;
  max: number;
}

export interface AudioState {
  ringMode: RingMode;
  volumes: Record<VolumeStream, StreamVolume>;
  /** A fixed-volume device ignores every write. */
  isVolumeFixed: boolean;
}

/** A write that enters or leaves silent mode fails with `permission` without DND access. */
export interface Audio extends Observable<AudioState> {
  setVolume(stream: VolumeStream, value: number): Promise<AudioState>;
  setRingMode(ringMode: RingMode): Promise<AudioState>;
}
