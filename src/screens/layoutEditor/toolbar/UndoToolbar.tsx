import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import type {LayoutEditor} from '../useLayoutEditor';
import {Toolbar} from './Toolbar';

interface UndoToolbarProps {
  editor: LayoutEditor;
  message: string;
  accessory: ReactNode;
  onAddTile(): void;
}

/** Shown after a removal or a reset, where a snackbar would cover the canvas's bottom row. */
export function UndoToolbar({editor, message, accessory, onAddTile}: UndoToolbarProps) {
  return (
    <Toolbar
      caption={message}
      isCaptionEmphasized
      accessory={accessory}
      control={<Button title="Undo" icon="undo" isCompact onPress={editor.undoDraftEdit} />}
      buttons={
        <>
          <IconButton icon="check" label="Done" variant="tonal" onPress={editor.dismissUndoOffer} />
          <IconButton icon="plus" label="Add tile" variant="tonal" onPress={onAddTile} />
        </>
      }
    />
  );
}
