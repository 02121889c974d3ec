import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import type {SetupItem} from '../../domain/setupCheck';
import {useColors} from '../../theme/ColorsContext';
import {useRequestPermission} from '../permission/useRequestPermission';

interface PermissionRowProps {
  item: SetupItem;
  /** Marks the one to fix first. */
  isEmphasized?: boolean;
}

export function PermissionRow({item: {key, isGranted}, isEmphasized = false}: PermissionRowProps) {
  const colors = useColors();
  const requestPermission = useRequestPermission();
  const {name, purpose} = PERMISSION_CATALOG[key];

  return (
    <Row
      title={name}
      subtitle={purpose}
      label={`${name}, ${isGranted ? 'allowed' : 'not allowed'}, ${purpose}`}
      icon={isGranted ? 'check-circle' : 'x-circle'}
      iconColor={isGranted ? colors.successIcon : colors.errorIcon}
      trailing={
        !isGranted && (
          <Button
            title="Fix"
            label={`Fix ${name}`}
            variant={isEmphasized ? 'filled' : 'tonal'}
            isCompact
            onPress={() => requestPermission(key)}
          />
        )
      }
    />
  );
}
