import type {Dnd} from '../device/Dnd';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeDnd from './specs/NativeDnd';

export const androidDnd: Dnd = {
  ...createNativeObservable(NativeDnd),
  setEnabled: isOn => callNative(() => NativeDnd.setEnabled(isOn)),
};
