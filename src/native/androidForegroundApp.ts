import type {ForegroundApp} from '../device/ForegroundApp';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeForegroundApp from './specs/NativeForegroundApp';

export const androidForegroundApp: ForegroundApp = {
  ...createNativeObservable(NativeForegroundApp),
  setWatching: isWatching => callNative(() => NativeForegroundApp.setWatching(isWatching)),
};
