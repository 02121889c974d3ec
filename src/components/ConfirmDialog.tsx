import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/dimensions';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {DialogSurface} from './modal/DialogSurface';
import {ModalPortal} from './modal/ModalPortal';
import {ModalTitle} from './modal/ModalTitle';
import {Text} from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called for Back and a tap on the scrim. */
  onCancel(): void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <ModalPortal
      onDismiss={onCancel}
      render={progress => (
        <DialogSurface label={title} progress={progress}>
          <View style={styles.texts}>
            <ModalTitle title={title} />
            <Text tone="secondary">{message}</Text>
          </View>
          <ButtonRow>
            <Button title={cancelTitle} onPress={onCancel} />
            <Button
              title={confirmTitle}
              variant={isDestructive ? 'destructive' : 'filled'}
              onPress={onConfirm}
            />
          </ButtonRow>
        </DialogSurface>
      )}
    />
  );
}

const styles = StyleSheet.create({texts: {gap: SPACING.sm}});
