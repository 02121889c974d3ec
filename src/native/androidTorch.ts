import type {Torch} from '../device/Torch';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeTorch from './specs/NativeTorch';

export const androidTorch: Torch = {
  ...createNativeObservable(NativeTorch),
  setEnabled: isOn => callNative(() => NativeTorch.setEnabled(isOn)),
  setLevel: level => callNative(() => NativeTorch.setLevel(level)),
};
