import type {Apps} from '../device/Apps';
import {callNative} from './callNative';
import NativeApps from './specs/NativeApps';
import {subscribeToNative} from './subscribeToNative';

export const androidApps: Apps = {
  listApps: () => callNative(() => NativeApps.listApps()),
  findApp: packageName => callNative(() => NativeApps.findApp(packageName)),
  launchApp: packageName => callNative(() => NativeApps.launchApp(packageName)),
  subscribe: listener => subscribeToNative(NativeApps.onChanged, listener),
};
