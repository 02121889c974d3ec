import type {RecorderAudio} from './recorder';

export const MIN_FREE_MB = 200;
export const MIN_FREE_BYTES = MIN_FREE_MB * 1024 ** 2;

const AUDIO_FALLBACKS: Partial<Record<RecorderAudio, RecorderAudio>> = {
  device: 'none',
  both: 'mic',
};

/** Leaves out device audio where the phone cannot capture it. It never adds the microphone. */
export function resolveAudio(audio: RecorderAudio, isDeviceAudioSupported: boolean): RecorderAudio {
  return isDeviceAudioSupported ? audio : (AUDIO_FALLBACKS[audio] ?? audio);
}
