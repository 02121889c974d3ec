import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import type {PermissionDefinition} from '../../domain/permissionCatalog';
import {useColors} from '../../theme/ColorsContext';

/** What the app does with a permission, and what it never does. */
export function PermissionExplanation({definition}: {definition: PermissionDefinition}) {
  const colors = useColors();

  return (
    <RowGroup footnote={definition.instruction}>
      <Row icon="check-circle" iconColor={colors.successIcon} title={definition.does} />
      {definition.never.map(text => (
        <Row key={text} icon="x" title={text} />
      ))}
    </RowGroup>
  );
}
