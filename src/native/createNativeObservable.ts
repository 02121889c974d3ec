import type {CodegenTypes} from 'react-native';
import type {Observable} from '../device/Observable';
import {callNative} from './callNative';
import {subscribeToNative} from './subscribeToNative';

interface ObservableSpec<State> {
  getState(): Promise<State>;
  readonly onChanged: CodegenTypes.EventEmitter<State>;
}

export function createNativeObservable<State>(module: ObservableSpec<State>): Observable<State> {
  return {
    getState: () => callNative(() => module.getState()),
    subscribe: listener => subscribeToNative(module.onChanged, listener),
  };
}
