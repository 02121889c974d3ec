export const RING_MODES = ['ring', 'vibrate', 'silent'] as const;
export type RingMode = (typeof RING_MODES)[number];

export type VolumeStream = 'media' | 'ring' | 'alarm' | 'notification';
