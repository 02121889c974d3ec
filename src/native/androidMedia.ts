import type {Media, MediaState} from '../device/Media';
import {callNative} from './callNative';
import NativeMedia, {type SessionList} from './specs/NativeMedia';
import {subscribeToNative} from './subscribeToNative';

function toMediaState({sessions}: SessionList): MediaState {
  return sessions.length > 0 ? sessions : null;
}

export const androidMedia: Media = {
  getState: () => callNative(() => NativeMedia.getState().then(toMediaState)),
  subscribe: listener =>
    subscribeToNative(NativeMedia.onChanged, list => listener(toMediaState(list))),
  play: sessionId => callNative(() => NativeMedia.play(sessionId)),
  pause: sessionId => callNative(() => NativeMedia.pause(sessionId)),
  skipToNext: sessionId => callNative(() => NativeMedia.skipToNext(sessionId)),
  skipToPrevious: sessionId => callNative(() => NativeMedia.skipToPrevious(sessionId)),
  seekTo: (sessionId, positionMs) => callNative(() => NativeMedia.seekTo(sessionId, positionMs)),
};
