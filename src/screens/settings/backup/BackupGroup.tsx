import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {useColors} from '../../../theme/ColorsContext';
import type {BackupMessage} from './backupMessages';
import {BackupMessageSheet} from './BackupMessageSheet';
import {RestoreSheet} from './RestoreSheet';
import {useBackUp} from './useBackUp';
import {useRestore} from './useRestore';

export function BackupGroup() {
  const colors = useColors();
  const [message, setMessage] = useState<BackupMessage | null>(null);
  const {isPreparing, backUp} = useBackUp(setMessage);
  const {state, pickFile, confirm, cancel} = useRestore(setMessage);
  const isRestoring = state.step === 'reading' || state.step === 'restoring';
  const isBusy = isPreparing || isRestoring;
  const spinner = <ActivityIndicator aria-label="Working" color={colors.text} />;

  return (
    <>
      <RowGroup title="Backup">
        <Row
          icon="upload"
          title="Back up to a file"
          subtitle="Themes, layout, profiles and settings"
          isDisabled={isBusy}
          trailing={isPreparing && spinner}
          onPress={backUp}
        />
        <Row
          icon="download"
          title="Restore from a file"
          subtitle="You see what's in it first"
          isDisabled={isBusy}
          trailing={isRestoring && spinner}
          onPress={pickFile}
        />
      </RowGroup>
      {state.step === 'confirming' && (
        <RestoreSheet
          backup={state.backup}
          onConfirm={() => confirm(state.backup)}
          onClose={cancel}
        />
      )}
      {message && <BackupMessageSheet message={message} onClose={() => setMessage(null)} />}
    </>
  );
}
