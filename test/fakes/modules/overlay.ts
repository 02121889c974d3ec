import {DeviceError} from '../../../src/device/DeviceError';
import type {HandleOptions, Overlay, OverlayState} from '../../../src/device/Overlay';
import type {PanelWindow} from '../system/createPanelWindow';
import type {System} from '../system/createSystem';

interface SavedOverlay {
  /** Whether Android restarts the service after a boot or a kill. */
  isServiceEnabled: boolean;
  isServiceRunning: boolean;
  /** Null until the app has configured the handle. */
  handleOptions: HandleOptions | null;
}

export function createFakeOverlay(system: System, panel: PanelWindow) {
  const {grants, screen, prompts, events} = system;
  const saved = system.createSavedRecord<SavedOverlay>('overlay', {
    isServiceEnabled: false,
    isServiceRunning: false,
    handleOptions: null,
  });
  let isWindowBlurEnabled = system.apiLevel >= 31;
  let windowBlurRadiusDp = 0;
  let isHandleHidden = false;
  let isStartRejected = false;

  const getState = (): OverlayState => ({
    isServiceRunning: saved.isServiceRunning,
    panelPhase: panel.getPhase(),
    isWindowBlurEnabled,
  });

  // System pages and prompts hide every application overlay.
  const isHandleVisible = () =>
    saved.isServiceRunning &&
    !isHandleHidden &&
    screen.controls.isOn() &&
    screen.controls.getForeground().type !== 'systemPage' &&
    prompts.controls.getCurrent() === null;

  function openPanelIf(isTriggered: boolean | undefined) {
    if (isTriggered) {
      panel.open();
    }
  }

  function killService() {
    saved.isServiceRunning = false;
    events.serviceStopped.emit('panel-service');
  }

  function restartService() {
    saved.isServiceRunning =
      saved.isServiceEnabled && grants.isGranted('overlay') && !isStartRejected;
  }

  events.grantChanged.subscribe(({key, isGranted}) => {
    if (key === 'overlay' && !isGranted) {
      panel.remove();
      killService();
    }
  });
  events.processKilled.subscribe(() => {
    killService();
    isHandleHidden = false;
  });
  events.rebooted.subscribe(restartService);

  const module: Overlay = {
    ...system.createObservable(getState),
    async startService() {
      grants.assertGranted('overlay');
      if (isStartRejected) {
        throw new DeviceError('unavailable', 'Android rejected the foreground service start');
      }
      saved.isServiceEnabled = true;
      saved.isServiceRunning = true;
      return getState();
    },
    async stopService() {
      saved.isServiceEnabled = false;
      killService();
      return getState();
    },
    async configureHandle(options) {
      saved.handleOptions = options;
    },
    async setHandleHidden(isHidden) {
      isHandleHidden = isHidden;
    },
    async openPanel() {
      grants.assertGranted('overlay');
      panel.open();
      return getState();
    },
    async closePanel() {
      await panel.close();
      return getState();
    },
    async finishClose() {
      if (panel.getPhase() === 'closing') {
        panel.remove();
      }
    },
    setPanelBounds: async bounds => panel.setBounds(bounds),
    async setWindowBlur(radiusDp) {
      windowBlurRadiusDp = radiusDp;
    },
  };

  const controls = {
    getState,
    getHandleOptions: () => saved.handleOptions,
    getPanelBounds: panel.getBounds,
    getWindowBlurRadius: () => windowBlurRadiusDp,
    isHandleVisible,
    /** A cancelled swipe is one that the system's Back gesture took. */
    swipeHandle: ({isCancelled = false} = {}) => openPanelIf(isHandleVisible() && !isCancelled),
    tapHandle: () => openPanelIf(isHandleVisible() && saved.handleOptions?.tapToOpen),
    swipeCorner: () =>
      openPanelIf(
        saved.isServiceRunning &&
          screen.controls.isOn() &&
          grants.isGranted('accessibility') &&
          saved.handleOptions?.cornerSwipe,
      ),
    /** A tap in the panel's window, in dp. It starts the close outside the reported bounds. */
    tapAt: panel.tapAt,
    tapOutside: () => panel.tapAt(-1, -1),
    /** Stops the service and leaves the process alive. */
    killService,
    /** The sticky restart that some manufacturers never perform. */
    restartService,
    setStartRejected(value: boolean) {
      isStartRejected = value;
    },
    setWindowBlurEnabled(value: boolean) {
      isWindowBlurEnabled = value;
    },
  };

  return {module, controls};
}
