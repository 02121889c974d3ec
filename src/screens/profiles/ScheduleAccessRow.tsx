import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import type {PermissionKey} from '../../domain/permission';
import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import {useColors} from '../../theme/ColorsContext';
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
    <Row
      icon="alert-triangle"
      iconColor={colors.warningIcon}
      title={describeRisk(missingKeys)}
      subtitle={`Not allowed: ${missingKeys.map(key => PERMISSION_CATALOG[key].name).join(', ')}`}
      trailing={
        <Button
          title="Fix"
          label="Fix access for schedules"
          isCompact
          onPress={() => requestPermissions(missingKeys)}
        />
      }
    />
  );
}
