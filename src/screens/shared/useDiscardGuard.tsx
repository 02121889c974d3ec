import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Goes back without the question, after a save or a delete. */
  leaveScreen(): void;
}

/** Asks before Back, or any other navigation, removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function leaveScreen() {
    isLeaveAllowed.current = true;
    navigation.goBack();
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title="Discard changes?"
      message="Your changes haven't been saved."
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return {discardDialog, leaveScreen};
}
