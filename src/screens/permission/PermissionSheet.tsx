import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {StepList} from '../../components/StepList';
import {Text} from '../../components/Text';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useDevice} from '../../device/DeviceContext';
import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import {canBeRestricted} from '../../domain/permissionPages';
import {SPACING} from '../../theme/dimensions';
import {SheetHeading} from '../shared/SheetHeading';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';
import {getObstacleHelp} from './obstacleHelp';
import {PermissionExplanation} from './PermissionExplanation';
import type {PermissionRequest} from './permissionRequest';
import {usePermissionSteps} from './usePermissionSteps';

export function PermissionSheet({request}: {request: PermissionRequest}) {
  const {apiLevel} = useDevice().info;
  const {step, proceed, showRestrictedHelp} = usePermissionSteps(request);
  const definition = PERMISSION_CATALOG[request.key];
  const help = step === 'explanation' ? null : getObstacleHelp(step, definition.name);
  const {icon, title, summary} = help ?? definition;
  const actionTitle = help ? help.actionTitle : (definition.consentTitle ?? 'Continue');
  const mayBeRestricted = request.wasDenied && canBeRestricted(request.key, apiLevel);
  const hasDetails = !help || help.instructions.length > 0;
  const isShortWindow = useIsShortWindow();
  const hasColumns = useHasTwoColumns() && isShortWindow && hasDetails;
  const dismiss = () => request.finish('dismissed');

  return (
    <Sheet
      title={title}
      isTitleHidden
      onClose={dismiss}
      footer={
        <ButtonRow>
          <Button title={actionTitle === null ? 'Close' : 'Not now'} onPress={dismiss} />
          {actionTitle !== null && (
            <Button title={actionTitle} variant="filled" onPress={proceed} />
          )}
        </ButtonRow>
      }
    >
      <View style={hasColumns ? styles.columns : styles.stack}>
        <View style={hasColumns && styles.headingColumn}>
          <SheetHeading icon={icon} title={title} summary={summary} />
          {hasColumns && !help && definition.instruction !== undefined && (
            <Text variant="caption" tone="secondary" style={styles.instruction}>
              {definition.instruction}
            </Text>
          )}
        </View>
        {hasDetails && (
          <View style={[styles.stack, hasColumns && styles.detailsColumn]}>
            {!help && (
              <PermissionExplanation
                definition={definition}
                footnote={hasColumns ? undefined : definition.instruction}
              />
            )}
            {!help && mayBeRestricted && (
              <RowGroup>
                <Row
                  icon="help-circle"
                  title="Is the switch grayed out?"
                  hasChevron
                  onPress={showRestrictedHelp}
                />
              </RowGroup>
            )}
            {help && <StepList steps={help.instructions} />}
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.lg},
  columns: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  headingColumn: {flex: 2, gap: SPACING.md},
  instruction: {textAlign: 'center'},
  detailsColumn: {flex: 3},
});
