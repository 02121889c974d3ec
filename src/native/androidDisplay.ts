import type {Display} from '../device/Display';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeDisplay from './specs/NativeDisplay';

export const androidDisplay: Display = {
  ...createNativeObservable(NativeDisplay),
  setBrightness: brightness => callNative(() => NativeDisplay.setBrightness(brightness)),
  setAdaptive: isAdaptive => callNative(() => NativeDisplay.setAdaptive(isAdaptive)),
  setAutoRotate: isAutoRotate => callNative(() => NativeDisplay.setAutoRotate(isAutoRotate)),
};
