import type {SystemActions} from '../device/SystemActions';
import {callNative} from './callNative';
import NativeSystemActions from './specs/NativeSystemActions';
import {subscribeToNative} from './subscribeToNative';

export const androidSystemActions: SystemActions = {
  getState: () => callNative(() => NativeSystemActions.getState()),
  subscribe: listener => subscribeToNative(NativeSystemActions.onChanged, listener),
  perform: action => callNative(() => NativeSystemActions.perform(action)),
};
