import {useSnackbar} from '../../components/useSnackbar';
import {useData, useDeviceState, useRuntime} from '../../services/hooks';
import {
  disablePanel,
  enablePanel,
  getServiceStatus,
  type ServiceStatus,
} from '../../services/panelService';
import {useRequestPermission} from '../permission/useRequestPermission';
import {useDeviceAction} from '../shared/useDeviceAction';

/** `checking` and `unknown` keep "Stopped" from showing while Android has not answered. */
export type HomeStatus = ServiceStatus | 'checking' | 'unknown';

export function usePanelService() {
  const runtime = useRuntime();
  const requestPermission = useRequestPermission();
  const runDeviceAction = useDeviceAction();
  const showSnackbar = useSnackbar();
  const isEnabled = useData(({settings}) => settings.serviceEnabled);
  const status = useDeviceState<HomeStatus>(snapshot => {
    if (isEnabled && snapshot.overlay === undefined) {
      return snapshot.errors.overlay ? 'unknown' : 'checking';
    }
    return getServiceStatus(isEnabled, snapshot);
  });

  function offerNotifications() {
    if (runtime.deviceStore.getState().permissions?.notifications === false) {
      showSnackbar({
        text: 'The panel is on. Want a shortcut to it in your notifications?',
        action: {title: 'Add', onPress: () => requestPermission('notifications')},
      });
    }
  }

  async function turnOff() {
    await runDeviceAction(disablePanel(runtime), "Couldn't turn the panel off. Try again.");
  }

  async function turnOn() {
    const {serviceEnabled, hasCompletedSetup} = runtime.dataStore.getState().settings;
    if (!(await requestPermission('overlay'))) {
      if (serviceEnabled) {
        await turnOff();
      }
      return;
    }
    const isRunning = await runDeviceAction(
      enablePanel(runtime),
      "Couldn't start the panel. Try again.",
    );
    if (isRunning && !hasCompletedSetup) {
      offerNotifications();
    }
  }

  async function openPanel() {
    if (await requestPermission('overlay')) {
      await runDeviceAction(
        runtime.device.overlay.openPanel(),
        "Couldn't open the panel. Try again.",
      );
    }
  }

  return {status, turnOn, turnOff, openPanel, checkAgain: runtime.mirrors.overlay.refresh};
}

export type PanelService = ReturnType<typeof usePanelService>;
