import {useState} from 'react';
import {useSnackbar} from '../../../components/useSnackbar';
import type {Backup} from '../../../domain/backup/backupFormat';
import {readBackupFile} from '../../../services/backup/readBackupFile';
import {restoreBackup} from '../../../services/backup/restoreBackup';
import {useRuntime} from '../../../services/hooks';
import {useSaveAction} from '../../shared/useSaveAction';
import {
  type BackupMessage,
  describeRefusedFile,
  READ_FAILURE,
  RESTORE_FAILURE,
} from './backupMessages';

type RestoreState = {step: 'idle' | 'reading' | 'restoring'} | {step: 'confirming'; backup: Backup};

export function useRestore(showMessage: (message: BackupMessage) => void) {
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const runSave = useSaveAction();
  const [state, setState] = useState<RestoreState>({step: 'idle'});

  function reset() {
    setState({step: 'idle'});
  }

  function showFailure(message: BackupMessage) {
    reset();
    showMessage(message);
  }

  async function pickAndRead() {
    const document = await runtime.device.documents.pickDocument();
    if (document === null) {
      return;
    }
    setState({step: 'reading'});
    const result = await readBackupFile(runtime, document);
    if (result.ok) {
      setState({step: 'confirming', backup: result.backup});
    } else {
      showFailure(describeRefusedFile(result));
    }
  }

  async function restore(backup: Backup) {
    setState({step: 'restoring'});
    const undo = await restoreBackup(runtime, backup);
    reset();
    showSnackbar({text: 'Backup restored', action: {title: 'Undo', onPress: () => runSave(undo)}});
  }

  return {
    state,
    pickFile: () => pickAndRead().catch(() => showFailure(READ_FAILURE)),
    confirm: (backup: Backup) => restore(backup).catch(() => showFailure(RESTORE_FAILURE)),
    cancel: reset,
  };
}
