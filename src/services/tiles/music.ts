import type {Media, MediaSession, MediaState} from '../../device/Media';
import type {DeviceSnapshot} from '../../store/deviceStore';
import {leavePanel} from '../leavePanel';
import type {Runtime} from '../runtime';
import {reportTileFailure, runTileAction} from './runTileAction';
import {createTileStatus, type TileStatus} from './tileStatus';

/** The user's choice, or else the playing session, or else the first one that names a track. */
export function chooseSession(
  sessions: MediaState | undefined,
  chosenId: string | null,
): MediaSession | undefined {
  return (
    sessions?.find(session => session.id === chosenId) ??
    sessions?.find(session => session.isPlaying) ??
    sessions?.find(session => session.title !== null) ??
    sessions?.[0]
  );
}

export interface Progress {
  positionMs: number;
  durationMs: number;
}

/** Extrapolates from the player's last report. Null for a live stream. */
export function getProgress(session: MediaSession, epochMs: number): Progress | null {
  const {positionMs, durationMs, positionEpochMs, isPlaying, speed} = session;
  if (positionMs === null || durationMs === null) {
    return null;
  }
  const playedMs = isPlaying ? (epochMs - positionEpochMs) * speed : 0;
  return {positionMs: Math.min(Math.max(positionMs + playedMs, 0), durationMs), durationMs};
}

export function getMusicStatus(apiLevel: number, snapshot: DeviceSnapshot): TileStatus {
  const errorCode = snapshot.errors.media;
  const status = createTileStatus('music', apiLevel, snapshot, {
    hasHardware: errorCode !== 'unsupported',
  });
  return errorCode === 'permission' ? {...status, needsPermission: 'notificationAccess'} : status;
}

/** What a tap on the tile does while it has no session to show. */
export function pressIdleMusicTile(runtime: Runtime, status: TileStatus) {
  return runTileAction(runtime, status, async () => {
    if ((await runtime.mirrors.media.readFresh()) === null) {
      return {message: 'Nothing is playing. Start music in any app to control it here.'};
    }
  });
}

export function sendMediaCommand(runtime: Runtime, send: (media: Media) => Promise<void>) {
  return reportTileFailure(runtime, 'music', () => send(runtime.device.media));
}

export function openPlayer(runtime: Runtime, {packageName}: MediaSession) {
  return reportTileFailure(runtime, 'music', () =>
    leavePanel(runtime, runtime.device.apps.launchApp(packageName)),
  );
}
