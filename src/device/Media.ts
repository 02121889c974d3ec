import type {Observable} from './Observable';

export interface MediaSession {
  id: string;
  packageName: string;
  appName: string;
  title: string | null;
  artist: string | null;
  /** The same URI for as long as the artwork is the same. It may arrive after the title. */
  artworkUri: string | null;
  isPlaying: boolean;
  /** Null for a live stream or an unknown length. */
  durationMs: number | null;
  /** The position at the instant `positionEpochMs`; null when the player reports none. */
  positionMs: number | null;
  positionEpochMs: number;
  speed: number;
  canPlayPause: boolean;
  canSkipNext: boolean;
  canSkipPrevious: boolean;
  canSeek: boolean;
}

/** The active sessions in the system's priority order, or null when there is none. */
export type MediaState = readonly MediaSession[] | null;

/**
 * Every call fails with `permission` without notification access. A player may ignore a command;
 * its effect arrives as an event.
 */
export interface Media extends Observable<MediaState> {
  play(sessionId: string): Promise<void>;
  pause(sessionId: string): Promise<void>;
  skipToNext(sessionId: string): Promise<void>;
  skipToPrevious(sessionId: string): Promise<void>;
  seekTo(sessionId: string, positionMs: number): Promise<void>;
}
