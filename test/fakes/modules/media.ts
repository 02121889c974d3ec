import type {Media, MediaSession, MediaState} from '../../../src/device/Media';
import {createPlaylist} from '../content/tracks';
import type {System} from '../system/createSystem';

export function createFakeMedia({grants, events, createObservable}: System) {
  const playlist = createPlaylist();
  let sessions: readonly MediaSession[] = [];
  let isIgnoringCommands = false;

  const getState = (): MediaState =>
    grants.isGranted('notificationAccess') && sessions.length > 0 ? sessions : null;

  function getCurrentPosition({isPlaying, positionMs, positionEpochMs, ...session}: MediaSession) {
    if (positionMs === null || !isPlaying) {
      return positionMs;
    }
    const playedMs = (Date.now() - positionEpochMs) * session.speed;
    return Math.min(positionMs + playedMs, session.durationMs ?? Infinity);
  }

  function updateSession(sessionId: string, changes: Partial<MediaSession>) {
    sessions = sessions.map(session =>
      session.id === sessionId
        ? {
            ...session,
            positionMs: getCurrentPosition(session),
            positionEpochMs: Date.now(),
            ...changes,
          }
        : session,
    );
  }

  function skipTracks(session: MediaSession, trackCount: number): Partial<MediaSession> {
    const index = playlist.findIndex(track => track.title === session.title);
    return {...playlist.at((index + trackCount) % playlist.length), positionMs: 0};
  }

  async function sendCommand(
    sessionId: string,
    capability: 'canPlayPause' | 'canSkipNext' | 'canSkipPrevious' | 'canSeek',
    getChanges: (session: MediaSession) => Partial<MediaSession>,
  ) {
    grants.assertGranted('notificationAccess');
    const session = sessions.find(({id}) => id === sessionId);
    if (session?.[capability] && !isIgnoringCommands) {
      updateSession(sessionId, getChanges(session));
    }
  }

  events.rebooted.subscribe(() => (sessions = []));

  const module: Media = {
    subscribe: createObservable(getState).subscribe,
    async getState() {
      grants.assertGranted('notificationAccess');
      return getState();
    },
    play: id => sendCommand(id, 'canPlayPause', () => ({isPlaying: true})),
    pause: id => sendCommand(id, 'canPlayPause', () => ({isPlaying: false})),
    skipToNext: id => sendCommand(id, 'canSkipNext', session => skipTracks(session, 1)),
    skipToPrevious: id => sendCommand(id, 'canSkipPrevious', session => skipTracks(session, -1)),
    seekTo: (id, positionMs) => sendCommand(id, 'canSeek', () => ({positionMs})),
  };

  const controls = {
    getSessions: () => sessions,
    getPlaylist: () => playlist,
    /** Starts a session at the top priority and returns its id, by default its package name. */
    startPlayback(fields: Partial<MediaSession> = {}): string {
      const packageName = fields.packageName ?? 'com.example.tunes';
      const session: MediaSession = {
        id: packageName,
        packageName,
        appName: 'Tunes',
        ...playlist[0],
        isPlaying: true,
        positionMs: 72_000,
        positionEpochMs: Date.now(),
        speed: 1,
        canPlayPause: true,
        canSkipNext: true,
        canSkipPrevious: true,
        canSeek: true,
        ...fields,
      };
      sessions = [session, ...sessions.filter(({id}) => id !== session.id)];
      return session.id;
    },
    /** A change that the player makes, such as artwork that arrives late. */
    updateSession,
    /** Ends one session, or all of them. */
    stopPlayback(sessionId?: string) {
      sessions = sessions.filter(({id}) => sessionId !== undefined && id !== sessionId);
    },
    setIgnoringCommands(value: boolean) {
      isIgnoringCommands = value;
    },
  };

  return {module, controls};
}
