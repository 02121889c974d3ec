import {ModalPortal} from './modal/ModalPortal';
import {SheetSurface, type SheetContentProps} from './modal/SheetSurface';

interface SheetProps extends SheetContentProps {
  /** Unmounting the sheet closes it in the same way, with its exit animation. */
  isOpen?: boolean;
}

/**
 * A bottom sheet. Its content renders in the `ModalHost`, one commit after the owner, so it has the
 * app's contexts but not the screen's. Keep a text field's state in a component inside the sheet:
 * a `value` that arrives a commit late makes Android reset the cursor.
 */
export function Sheet({isOpen = true, ...contentProps}: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <ModalPortal
      onDismiss={contentProps.onClose}
      render={progress => <SheetSurface {...contentProps} progress={progress} />}
    />
  );
}
