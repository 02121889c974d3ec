import * as v from 'valibot';

export const RECORDER_AUDIO_OPTIONS = ['none', 'mic', 'device', 'both'] as const;
export type RecorderAudio = (typeof RECORDER_AUDIO_OPTIONS)[number];

export const RECORDER_RESOLUTIONS = ['480p', '720p', '1080p'] as const;

export const COUNTDOWN_OPTIONS_SEC = [0, 3, 5, 10] as const;

export const RecorderConfigSchema = v.object({
  audio: v.picklist(RECORDER_AUDIO_OPTIONS),
  resolution: v.picklist(RECORDER_RESOLUTIONS),
  countdownSec: v.picklist(COUNTDOWN_OPTIONS_SEC),
});
export type RecorderConfig = v.InferOutput<typeof RecorderConfigSchema>;

export const DEFAULT_RECORDER_CONFIG: RecorderConfig = {
  audio: 'none',
  resolution: '1080p',
  countdownSec: 3,
};
