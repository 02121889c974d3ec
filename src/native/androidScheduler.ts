import type {Scheduler} from '../device/Scheduler';
import {callNative} from './callNative';
import NativeScheduler from './specs/NativeScheduler';

export const androidScheduler: Scheduler = {
  setAlarm: ({scheduleAt, restoreAtEpochMs}) =>
    callNative(() => NativeScheduler.setAlarm(scheduleAt, restoreAtEpochMs)),
};
