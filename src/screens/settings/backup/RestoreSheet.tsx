import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {BUILT_IN_THEMES} from '../../../domain/builtInThemes';
import type {Backup} from '../../../domain/backup/backupFormat';
import {formatShortDate} from '../../../domain/localTime';
import {isThemeLocked} from '../../../domain/themes/isThemeLocked';
import {useData} from '../../../services/hooks';
import {listRestoreRows} from './listRestoreRows';

interface RestoreSheetProps {
  backup: Backup;
  onConfirm(): void;
  onClose(): void;
}

function getFootnote({themes, preferences}: Backup, isPro: boolean): string {
  const activeBuiltIns = BUILT_IN_THEMES.filter(({id}) => id === preferences.activeThemeId);
  const hasLockedTheme = [...activeBuiltIns, ...themes].some(theme => isThemeLocked(theme, isPro));
  return hasLockedTheme
    ? "Pro isn't part of a backup, so its Pro themes stay locked until you buy or restore Pro."
    : 'Pro and your permissions stay as they are.';
}

export function RestoreSheet({backup, onConfirm, onClose}: RestoreSheetProps) {
  const current = useData(data => data);

  return (
    <Sheet
      title="Restore this backup?"
      footer={
        <ButtonRow>
          <Button title="Cancel" onPress={onClose} />
          <Button title="Restore" variant="filled" onPress={onConfirm} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <RowGroup
        title={`Saved on ${formatShortDate(backup.savedAt)} ${backup.savedAt.slice(0, 4)}`}
        footnote={getFootnote(backup, current.settings.isPro)}
      >
        {listRestoreRows(backup, current).map(row => (
          <Row key={row.icon} {...row} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
