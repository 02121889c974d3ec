import type {Unsubscribe} from '../device/Observable';
import {isAppShowing} from '../store/deviceStore';
import {combineUnsubscribes} from './combineUnsubscribes';
import type {Runtime} from './runtime';

/** Keeps the mirrors current: by events, and by a re-read when the panel or the app appears. */
export function startDeviceSync({mirrors, deviceStore}: Runtime): Unsubscribe {
  const {overlay, appWindow, ...otherMirrors} = mirrors;

  function refreshOtherMirrors() {
    Object.values(otherMirrors).forEach(mirror => mirror.refresh());
  }

  const unsubscribes = Object.values(mirrors).map(mirror => mirror.connect());
  const unsubscribeFromWindows = deviceStore.subscribe((snapshot, previous) => {
    const hasAppAppeared = isAppShowing(snapshot) && !isAppShowing(previous);
    const hasPanelOpened =
      snapshot.overlay?.panelPhase === 'open' && previous.overlay?.panelPhase !== 'open';
    if (hasAppAppeared) {
      overlay.refresh();
    }
    if (hasAppAppeared || hasPanelOpened) {
      refreshOtherMirrors();
    }
  });
  overlay.refresh();
  appWindow.refresh();
  refreshOtherMirrors();
  return combineUnsubscribes([...unsubscribes, unsubscribeFromWindows]);
}
