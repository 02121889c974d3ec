import {useStore} from 'zustand';
import {useHaptics} from '../../../components/useHaptics';
import type {Media} from '../../../device/Media';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {chooseSession, openPlayer, sendMediaCommand} from '../../../services/tiles/music';
import {usePanelUiStore} from '../../panelUiStore';
import {usePanelActions} from '../../usePanelActions';

/** The session to show with its commands, or null when there is none. */
export function useMusicPlayer() {
  const runtime = useRuntime();
  const uiStore = usePanelUiStore();
  const {report} = usePanelActions();
  const performHaptic = useHaptics();
  const sessions = useDeviceState(({media}) => media);
  const chosenId = useStore(uiStore, state => state.musicSessionId);
  const session = chooseSession(sessions, chosenId);
  if (!sessions || !session) {
    return null;
  }
  const {id, isPlaying} = session;
  const nextSession = sessions[(sessions.indexOf(session) + 1) % sessions.length];

  function send(command: (media: Media) => Promise<void>) {
    // Pausing must not swap another playing session in under the user's finger.
    uiStore.setState({musicSessionId: id});
    performHaptic('toggle');
    report(sendMediaCommand(runtime, command));
  }

  return {
    session,
    title: session.title ?? 'Unknown track',
    artist: session.artist ?? session.appName,
    /** Undefined when this is the only session. */
    nextSession: nextSession === session ? undefined : nextSession,
    switchSession: () => uiStore.setState({musicSessionId: nextSession?.id ?? null}),
    togglePlayback: () => send(media => (isPlaying ? media.pause(id) : media.play(id))),
    skipToNext: () => send(media => media.skipToNext(id)),
    skipToPrevious: () => send(media => media.skipToPrevious(id)),
    seekTo: (positionMs: number) => send(media => media.seekTo(id, positionMs)),
    openApp: () => report(openPlayer(runtime, session)),
  };
}

export type MusicPlayer = NonNullable<ReturnType<typeof useMusicPlayer>>;
