import type {Clock} from '../device/Clock';
import {createNativeObservable} from './createNativeObservable';
import NativeClock from './specs/NativeClock';

export const androidClock: Clock = createNativeObservable(NativeClock);
