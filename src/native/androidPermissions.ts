import type {Permissions} from '../device/Permissions';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativePermissions from './specs/NativePermissions';

export const androidPermissions: Permissions = {
  ...createNativeObservable(NativePermissions),
  request: key => callNative(() => NativePermissions.request(key)),
};
