import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {SheetHeading} from '../../shared/SheetHeading';
import type {BackupMessage} from './backupMessages';

export function BackupMessageSheet({message, onClose}: {message: BackupMessage; onClose(): void}) {
  return (
    <Sheet
      title={message.title}
      isTitleHidden
      footer={<Button title="OK" variant="filled" onPress={onClose} />}
      onClose={onClose}
    >
      <SheetHeading icon="alert-triangle" title={message.title} summary={message.text} />
    </Sheet>
  );
}
