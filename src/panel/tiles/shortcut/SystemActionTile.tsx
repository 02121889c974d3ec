import type {TileSize} from '../../../domain/layout';
import type {SystemActionKey} from '../../../domain/tileKeys';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {
  getSystemActionStatus,
  pressSystemAction,
  type ServiceFault,
} from '../../../services/tiles/systemActions';
import type {Badge} from '../../parts/TileBadge';
import {usePanelActions} from '../../usePanelActions';
import {ButtonTile} from '../ButtonTile';

const FAULT_BADGES: Record<ServiceFault, Badge> = {
  blockedByPolicy: {icon: 'shield', text: 'Blocked'},
  disconnected: {icon: 'alert-circle', text: 'Not running'},
};

export function SystemActionTile({tileKey, size}: {tileKey: SystemActionKey; size: TileSize}) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const {apiLevel} = runtime.device.info;
  const status = useDeviceState(snapshot => getSystemActionStatus(tileKey, apiLevel, snapshot));
  return (
    <ButtonTile
      status={status}
      size={size}
      badge={status.fault === null ? undefined : FAULT_BADGES[status.fault]}
      onPress={() => report(pressSystemAction(runtime, tileKey))}
    />
  );
}
