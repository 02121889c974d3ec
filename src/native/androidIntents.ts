import type {Intents} from '../device/Intents';
import {callNative} from './callNative';
import NativeIntents from './specs/NativeIntents';

export const androidIntents: Intents = {
  startActivity: candidates => callNative(() => NativeIntents.startActivity(candidates)),
};
