import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import type {SetupItem} from '../../domain/setupCheck';
import {useColors} from '../../theme/ColorsContext';
import {useRequestPermission} from '../permission/useRequestPermission';
import {ActionRow} from '../shared/ActionRow';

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
    <ActionRow
      title={name}
      subtitle={purpose}
      label={`${name}, ${isGranted ? 'allowed' : 'not allowed'}, ${purpose}`}
      icon={isGranted ? 'check-circle' : 'x-circle'}
      iconColor={isGranted ? colors.successIcon : colors.errorIcon}
      action={
        isGranted
          ? undefined
          : {
              title: 'Fix',
              label: `Fix ${name}`,
              variant: isEmphasized ? 'filled' : 'tonal',
              onPress: () => requestPermission(key),
            }
      }
    />
  );
}
