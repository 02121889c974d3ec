import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {PermissionHeading} from '../../permission/PermissionHeading';
import type {BackupMessage} from './backupMessages';

export function BackupMessageSheet({message, onClose}: {message: BackupMessage; onClose(): void}) {
  return (
    <Sheet
      title={message.title}
      isTitleHidden
      footer={<Button title="OK" variant="filled" onPress={onClose} />}
      onClose={onClose}
    >
      <PermissionHeading icon="alert-triangle" title={message.title} summary={message.text} />
    </Sheet>
  );
}
