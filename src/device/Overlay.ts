import type {Observable} from './Observable';

export interface OverlayState {
  /** Whether the panel service runs now, whatever the user last chose. */
  isServiceRunning: boolean;
  /** The panel's window is attached while `open` or `closing`. */
  panelPhase: 'closed' | 'open' | 'closing';
  isWindowBlurEnabled: boolean;
}

export interface HandleOptions {
  side: 'left' | 'right';
  heightDp: number;
  positionPct: number;
  opacityPct: number;
  edgeInsetDp: number;
  tapToOpen: boolean;
  cornerSwipe: boolean;
}

/** In dp, relative to the panel's full-screen window. */
export interface PanelBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Android starts the close on a tap outside the bounds, Back, Home, Recents, screen-off, focus loss,
 * a call, an alarm and, with usage access, an app switch. It removes the window at `finishClose` or
 * after its own timeout, whichever comes first.
 */
export interface Overlay extends Observable<OverlayState> {
  /** Resolves once the service runs. It then restarts by itself after a boot, update or kill. */
  startService(): Promise<OverlayState>;
  stopService(): Promise<OverlayState>;
  /** Android keeps the options, so the handle appears after a boot without JavaScript. */
  configureHandle(options: HandleOptions): Promise<void>;
  /** Not kept across a restart, so a hidden handle cannot outlive its cause. */
  setHandleHidden(isHidden: boolean): Promise<void>;
  /** Needs the overlay permission, but not the service. */
  openPanel(): Promise<OverlayState>;
  /** Starts the close and resolves once the window is removed. */
  closePanel(): Promise<OverlayState>;
  /** Reports that the exit animation has ended. Ignored unless the phase is `closing`. */
  finishClose(): Promise<void>;
  /** The first call also ends pre-warming. Until then, any tap closes the panel. */
  setPanelBounds(bounds: PanelBounds): Promise<void>;
  /** The blur behind the window, kept for later opens. */
  setWindowBlur(radiusDp: number): Promise<void>;
}
