import type {SystemActions} from '../device/SystemActions';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeSystemActions from './specs/NativeSystemActions';

export const androidSystemActions: SystemActions = {
  ...createNativeObservable(NativeSystemActions),
  perform: action => callNative(() => NativeSystemActions.perform(action)),
};
