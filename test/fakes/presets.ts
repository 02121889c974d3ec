import type {DeviceInfo} from '../../src/device/Device';

export const PRESET_NAMES = ['pixel-36', 'samsung-34', 'xiaomi-30', 'basic-26'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

export interface Preset {
  info: DeviceInfo;
  maxTorchLevel: number;
  maxBrightness: number;
  maxRingVolume: number;
  maxMediaVolume: number;
  areStreamsLinked: boolean;
  isSilentCoupledWithDnd: boolean;
  hasNfc: boolean;
  /** The prefix of the packages whose Activities only this manufacturer ships. */
  vendorPackagePrefix: string | null;
}

const APP_VERSION = '1.0.0';

export const PRESETS: Record<PresetName, Preset> = {
  'pixel-36': {
    info: {apiLevel: 36, manufacturer: 'Google', brand: 'google', appVersion: APP_VERSION},
    maxTorchLevel: 21,
    maxBrightness: 255,
    maxRingVolume: 7,
    maxMediaVolume: 25,
    areStreamsLinked: false,
    isSilentCoupledWithDnd: true,
    hasNfc: true,
    vendorPackagePrefix: null,
  },
  'samsung-34': {
    info: {apiLevel: 34, manufacturer: 'samsung', brand: 'samsung', appVersion: APP_VERSION},
    maxTorchLevel: 5,
    maxBrightness: 255,
    maxRingVolume: 15,
    maxMediaVolume: 15,
    areStreamsLinked: false,
    isSilentCoupledWithDnd: false,
    hasNfc: true,
    vendorPackagePrefix: 'com.samsung.',
  },
  'xiaomi-30': {
    info: {apiLevel: 30, manufacturer: 'Xiaomi', brand: 'Redmi', appVersion: APP_VERSION},
    maxTorchLevel: 1,
    maxBrightness: 2047,
    maxRingVolume: 15,
    maxMediaVolume: 15,
    areStreamsLinked: true,
    isSilentCoupledWithDnd: false,
    hasNfc: true,
    vendorPackagePrefix: 'com.miui.',
  },
  'basic-26': {
    info: {apiLevel: 26, manufacturer: 'Generic', brand: 'generic', appVersion: APP_VERSION},
    maxTorchLevel: 1,
    maxBrightness: 255,
    maxRingVolume: 7,
    maxMediaVolume: 15,
    areStreamsLinked: true,
    isSilentCoupledWithDnd: true,
    hasNfc: false,
    vendorPackagePrefix: null,
  },
};
