import type {Overlay} from '../device/Overlay';
import {callNative} from './callNative';
import {createNativeObservable} from './createNativeObservable';
import NativeOverlay from './specs/NativeOverlay';

export const androidOverlay: Overlay = {
  ...createNativeObservable(NativeOverlay),
  startService: () => callNative(() => NativeOverlay.startService()),
  stopService: () => callNative(() => NativeOverlay.stopService()),
  configureHandle: options => callNative(() => NativeOverlay.configureHandle(options)),
  setHandleHidden: isHidden => callNative(() => NativeOverlay.setHandleHidden(isHidden)),
  openPanel: () => callNative(() => NativeOverlay.openPanel()),
  closePanel: () => callNative(() => NativeOverlay.closePanel()),
  finishClose: () => callNative(() => NativeOverlay.finishClose()),
  setPanelBounds: bounds => callNative(() => NativeOverlay.setPanelBounds(bounds)),
  setWindowBlur: radiusDp => callNative(() => NativeOverlay.setWindowBlur(radiusDp)),
};
