import type {AppWindow} from '../device/AppWindow';
import {parseLaunchTarget} from '../domain/launchTarget';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeAppWindow from './specs/NativeAppWindow';

export const androidAppWindow: AppWindow = {
  ...createNativeObservable(NativeAppWindow),
  open: target => callNative(() => NativeAppWindow.open(target)),
  takeLaunchTarget: () =>
    callNative(async () => parseLaunchTarget(await NativeAppWindow.takeLaunchTarget())),
  moveToBack: () => callNative(() => NativeAppWindow.moveToBack()),
  setAppearance: appearance => callNative(() => NativeAppWindow.setAppearance(appearance)),
};
