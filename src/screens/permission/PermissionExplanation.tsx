import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import type {PermissionDefinition} from '../../domain/permissionCatalog';
import {useColors} from '../../theme/ColorsContext';

interface PermissionExplanationProps {
  definition: PermissionDefinition;
  footnote?: string;
}

/** What the app does with a permission, and what it never does. */
export function PermissionExplanation({definition, footnote}: PermissionExplanationProps) {
  const colors = useColors();

  return (
    <RowGroup footnote={footnote}>
      <Row icon="check-circle" iconColor={colors.successIcon} title={definition.does} />
      {definition.never.map(text => (
        <Row key={text} icon="x" title={text} />
      ))}
    </RowGroup>
  );
}
