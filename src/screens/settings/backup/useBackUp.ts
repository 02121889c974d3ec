import {useState} from 'react';
import {useSnackbar} from '../../../components/useSnackbar';
import {createBackupFile} from '../../../services/backup/createBackupFile';
import {useRuntime} from '../../../services/hooks';
import {
  type BackupMessage,
  describeMissingImages,
  describeRefusedData,
  SAVE_FAILURE,
} from './backupMessages';

export function useBackUp(showMessage: (message: BackupMessage) => void) {
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const [isPreparing, setIsPreparing] = useState(false);

  async function saveBackup() {
    setIsPreparing(true);
    const result = await createBackupFile(runtime).finally(() => setIsPreparing(false));
    if (!result.ok) {
      showMessage(describeRefusedData(result));
      return;
    }
    const {name, text, themesWithoutImage} = result.file;
    if (!(await runtime.device.documents.saveText(name, text))) {
      return;
    }
    if (themesWithoutImage.length > 0) {
      showMessage(describeMissingImages(themesWithoutImage));
    } else {
      showSnackbar({text: 'Backup saved'});
    }
  }

  return {isPreparing, backUp: () => saveBackup().catch(() => showMessage(SAVE_FAILURE))};
}
