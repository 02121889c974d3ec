import type {Haptics} from '../device/Haptics';
import {callNative} from './callNative';
import NativeHaptics from './specs/NativeHaptics';

export const androidHaptics: Haptics = {
  perform: effect => callNative(() => NativeHaptics.perform(effect)),
};
