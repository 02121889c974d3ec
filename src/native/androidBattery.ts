import type {Battery} from '../device/Battery';
import {createNativeObservable} from './createNativeObservable';
import NativeBattery from './specs/NativeBattery';

export const androidBattery: Battery = createNativeObservable(NativeBattery);
