import type {AppWindow} from '../device/AppWindow';
import {parseLaunchTarget} from '../domain/launchTarget';
import {callNative} from './callNative';
import NativeAppWindow from './specs/NativeAppWindow';
import {subscribeToNative} from './subscribeToNative';

export const androidAppWindow: AppWindow = {
  getState: () => callNative(() => NativeAppWindow.getState()),
  subscribe: listener => subscribeToNative(NativeAppWindow.onChanged, listener),
  open: target => callNative(() => NativeAppWindow.open(target)),
  takeLaunchTarget: () =>
    callNative(async () => parseLaunchTarget(await NativeAppWindow.takeLaunchTarget())),
  moveToBack: () => callNative(() => NativeAppWindow.moveToBack()),
  setAppearance: appearance => callNative(() => NativeAppWindow.setAppearance(appearance)),
};
