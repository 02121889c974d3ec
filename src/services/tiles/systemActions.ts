import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {SystemActionKey} from '../../domain/tileKeys';
import type {DeviceSnapshot} from '../../store/deviceStore';
import type {Notice} from '../notice';
import type {Runtime} from '../runtime';
import {createSettingsAction, runTileAction} from './runTileAction';
import {createTileStatus, type TileStatus} from './tileStatus';

/** What stops the accessibility service, other than a missing grant. */
export type ServiceFault = 'blockedByPolicy' | 'disconnected';

export interface SystemActionStatus extends TileStatus {
  fault: ServiceFault | null;
}

export function findServiceFault({
  systemActions,
  permissions,
}: DeviceSnapshot): ServiceFault | null {
  if (systemActions?.isBlockedByPolicy) {
    return 'blockedByPolicy';
  }
  return permissions?.accessibility && systemActions?.isConnected === false ? 'disconnected' : null;
}

export function getSystemActionStatus(
  key: SystemActionKey,
  apiLevel: number,
  snapshot: DeviceSnapshot,
): SystemActionStatus {
  const status = createTileStatus(key, apiLevel, snapshot);
  return {...status, fault: status.mode === 'unsupported' ? null : findServiceFault(snapshot)};
}

export async function pressSystemAction(
  runtime: Runtime,
  key: SystemActionKey,
): Promise<Notice | void> {
  const {device, deviceStore} = runtime;
  const status = getSystemActionStatus(key, device.info.apiLevel, deviceStore.getState());
  switch (status.fault) {
    case 'blockedByPolicy':
      return {message: `${TILE_CATALOG[key].label} can't be used while Advanced Protection is on.`};
    case 'disconnected':
      return {
        message: "Sidelight's accessibility service stopped. Turn it off and on.",
        action: createSettingsAction(runtime, 'accessibility'),
      };
    case null:
      return runTileAction(runtime, status, () => device.systemActions.perform(key));
  }
}
