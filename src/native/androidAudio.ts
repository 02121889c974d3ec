import type {Audio} from '../device/Audio';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeAudio from './specs/NativeAudio';

export const androidAudio: Audio = {
  ...createNativeObservable(NativeAudio),
  setVolume: (stream, value) => callNative(() => NativeAudio.setVolume(stream, value)),
  setRingMode: ringMode => callNative(() => NativeAudio.setRingMode(ringMode)),
};
