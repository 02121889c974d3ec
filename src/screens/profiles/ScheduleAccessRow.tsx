import type {PermissionKey} from '../../domain/permission';
import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import {useColors} from '../../theme/ColorsContext';
import {ActionRow} from '../shared/ActionRow';
import {useRequestPermissions} from './useRequestPermissions';

function describeRisk(missingKeys: readonly PermissionKey[]): string {
  if (missingKeys.includes('dndAccess') || missingKeys.includes('writeSettings')) {
    return "Some settings won't switch";
  }
  return missingKeys.includes('exactAlarms')
    ? 'Switches can be late'
    : "You won't hear of a failed switch";
}

export function ScheduleAccessRow({missingKeys}: {missingKeys: readonly PermissionKey[]}) {
  const colors = useColors();
  const requestPermissions = useRequestPermissions();

  return (
    <ActionRow
      icon="alert-triangle"
      iconColor={colors.warningIcon}
      title={describeRisk(missingKeys)}
      subtitle={`Not allowed: ${missingKeys.map(key => PERMISSION_CATALOG[key].name).join(', ')}`}
      action={{
        title: 'Fix',
        label: 'Fix access for schedules',
        onPress: () => requestPermissions(missingKeys),
      }}
    />
  );
}
