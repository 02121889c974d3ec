import type {Recorder} from '../device/Recorder';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import {createQueueSubscriber} from './createQueueSubscriber';
import NativeRecorder from './specs/NativeRecorder';
import {subscribeToNative} from './subscribeToNative';

export const androidRecorder: Recorder = {
  ...createNativeObservable(NativeRecorder),
  start: config => callNative(() => NativeRecorder.start(config)),
  stop: () => callNative(() => NativeRecorder.stop()),
  getFreeBytes: () => callNative(() => NativeRecorder.getFreeBytes()),
  discardInterrupted: () => callNative(() => NativeRecorder.discardInterrupted()),
  subscribeToOutcomes: createQueueSubscriber({
    takeItems: () => NativeRecorder.takeOutcomes(),
    subscribe: onQueued => subscribeToNative(NativeRecorder.onOutcomeQueued, onQueued),
  }),
};
