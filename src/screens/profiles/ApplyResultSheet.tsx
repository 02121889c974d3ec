import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import type {PermissionKey} from '../../domain/permission';
import {
  type ApplyReport,
  findFix,
  type Fix,
  getResultStatus,
  hasOnlyFailures,
  type SettingResult,
} from '../../domain/profiles/applyReport';
import {describeValue} from '../../domain/profiles/describeProfile';
import {describeResult, getReportTitle, SETTING_NAMES} from '../../domain/profiles/describeReport';
import {listMissingPermissions} from '../../domain/profiles/listMissingPermissions';
import {useData} from '../../services/hooks';
import {useColors} from '../../theme/ColorsContext';

interface ApplyResultSheetProps {
  report: ApplyReport;
  onUndo?: () => void;
  onFix(fix: Fix): void;
  onAllowAccess(keys: readonly PermissionKey[]): void;
  onClose(): void;
}

export function ApplyResultSheet({
  report,
  onUndo,
  onFix,
  onAllowAccess,
  onClose,
}: ApplyResultSheetProps) {
  const colors = useColors();
  const title = useData(({profiles}) => getReportTitle(report, profiles));
  const missingKeys = listMissingPermissions(report);
  // The usual result of a first apply, since no permission is requested ahead of its use.
  const needsAccess = hasOnlyFailures(report) && missingKeys.length > 0;
  const statusIcons = {
    applied: {icon: 'check-circle', iconColor: colors.successIcon},
    blocked: {icon: 'x-circle', iconColor: colors.errorIcon},
    impossible: {icon: 'slash', iconColor: colors.textSecondary},
  } as const;

  function renderResult(result: SettingResult) {
    const name = SETTING_NAMES[result.setting];
    const value = describeValue(result.setting, report.values);
    const fix = findFix(result);
    return (
      <Row
        key={result.setting}
        title={value ? `${name}: ${value}` : name}
        subtitle={describeResult(result)}
        {...statusIcons[getResultStatus(result)]}
        trailing={
          fix && <Button title="Fix" label={`Fix ${name}`} isCompact onPress={() => onFix(fix)} />
        }
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        needsAccess ? (
          <ButtonRow>
            <Button title="Not now" onPress={onClose} />
            <Button
              title="Allow access"
              variant="filled"
              onPress={() => onAllowAccess(missingKeys)}
            />
          </ButtonRow>
        ) : (
          <ButtonRow>
            {onUndo && <Button title="Undo" onPress={onUndo} />}
            <Button title="Done" variant="filled" onPress={onClose} />
          </ButtonRow>
        )
      }
    >
      <RowGroup>{report.results.map(renderResult)}</RowGroup>
    </Sheet>
  );
}
