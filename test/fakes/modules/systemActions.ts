import {DeviceError} from '../../../src/device/DeviceError';
import type {SystemActions, SystemActionsState} from '../../../src/device/SystemActions';
import type {SystemActionKey} from '../../../src/domain/tileKeys';
import type {PanelWindow} from '../system/createPanelWindow';
import type {System} from '../system/createSystem';

export function createFakeSystemActions(system: System, panel: PanelWindow) {
  const {apiLevel, grants, screen} = system;
  const performedActions: SystemActionKey[] = [];
  let canConnect = true;
  let isBlockedByPolicy = false;

  const getState = (): SystemActionsState => ({
    isConnected: grants.isGranted('accessibility') && canConnect && !isBlockedByPolicy,
    isBlockedByPolicy,
  });

  const module: SystemActions = {
    ...system.createObservable(getState),
    async perform(action) {
      if (action !== 'power_menu' && apiLevel < 28) {
        throw new DeviceError('unsupported', `Action "${action}" needs API 28`);
      }
      grants.assertGranted('accessibility');
      if (!getState().isConnected) {
        throw new DeviceError('unavailable', 'The accessibility service is not connected');
      }
      panel.remove();
      performedActions.push(action);
      if (action === 'lock_screen') {
        screen.controls.turnOff();
      }
    },
  };

  const controls = {
    getState,
    getPerformed: () => [...performedActions],
    setConnected(value: boolean) {
      canConnect = value;
    },
    setBlockedByPolicy(value: boolean) {
      isBlockedByPolicy = value;
      if (value) {
        grants.setGranted('accessibility', false);
      }
    },
  };

  return {module, controls};
}
