import type {Overlay} from '../device/Overlay';
import {callNative} from './callNative';
import NativeOverlay from './specs/NativeOverlay';
import {subscribeToNative} from './subscribeToNative';

export const androidOverlay: Overlay = {
  getState: () => callNative(() => NativeOverlay.getState()),
  subscribe: listener => subscribeToNative(NativeOverlay.onChanged, listener),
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
