import type {OverlayState, PanelBounds} from '../../../src/device/Overlay';
import type {CancelTimer} from '../core/createTimeline';
import type {System} from './createSystem';

const CLOSE_TIMEOUT_MS = 400;

/** The overlay window that holds the panel. */
export function createPanelWindow({timeline, events}: System) {
  let phase: OverlayState['panelPhase'] = 'closed';
  let bounds: PanelBounds | null = null;
  let cancelTimeout: CancelTimer | undefined;
  let closeCallbacks: (() => void)[] = [];

  /** Ends a close, either by removing the window or by opening it again. */
  function settle(finalPhase: 'open' | 'closed') {
    phase = finalPhase;
    cancelTimeout?.();
    closeCallbacks.forEach(callback => callback());
    closeCallbacks = [];
  }

  const remove = () => settle('closed');

  function startClose() {
    if (phase === 'open') {
      phase = 'closing';
      cancelTimeout = timeline.setTimer(CLOSE_TIMEOUT_MS, remove);
    }
  }

  function containsPoint(x: number, y: number) {
    return (
      bounds !== null &&
      x >= bounds.x &&
      x <= bounds.x + bounds.width &&
      y >= bounds.y &&
      y <= bounds.y + bounds.height
    );
  }

  events.focusLost.subscribe(startClose);
  events.screenTurnedOff.subscribe(remove);
  events.processKilled.subscribe(() => {
    remove();
    bounds = null;
  });

  return {
    getPhase: () => phase,
    getBounds: () => bounds,
    setBounds(value: PanelBounds) {
      bounds = value;
    },
    open: () => settle('open'),
    remove,
    startClose,
    async close() {
      startClose();
      if (phase === 'closing') {
        await new Promise<void>(resolve => closeCallbacks.push(resolve));
      }
    },
    tapAt(x: number, y: number) {
      if (!containsPoint(x, y)) {
        startClose();
      }
    },
  };
}

export type PanelWindow = ReturnType<typeof createPanelWindow>;
