export const RING_MODES = ['ring', 'vibrate', 'silent'] as const;
export type RingMode = (typeof RING_MODES)[number];

export const VOLUME_STREAMS = ['media', 'ring', 'alarm', 'notification'] as const;
export type VolumeStream = (typeof VOLUME_STREAMS)[number];
