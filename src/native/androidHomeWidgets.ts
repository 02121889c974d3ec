import type {HomeWidgets} from '../device/HomeWidgets';
import {callNative} from './callNative';
import NativeHomeWidgets from './specs/NativeHomeWidgets';
import {subscribeToNative} from './subscribeToNative';

export const androidHomeWidgets: HomeWidgets = {
  getState: () => callNative(() => NativeHomeWidgets.getState()),
  subscribe: listener => subscribeToNative(NativeHomeWidgets.onChanged, listener),
  setContent: content => callNative(() => NativeHomeWidgets.setContent(JSON.stringify(content))),
  requestPinWidget: kind => callNative(() => NativeHomeWidgets.requestPinWidget(kind)),
  requestAddTile: () => callNative(() => NativeHomeWidgets.requestAddTile()),
};
