import type {Connectivity} from '../device/Connectivity';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeConnectivity from './specs/NativeConnectivity';

export const androidConnectivity: Connectivity = {
  ...createNativeObservable(NativeConnectivity),
  setEnabled: (radio, isOn) => callNative(() => NativeConnectivity.setEnabled(radio, isOn)),
};
