import type {LayoutEditor} from '../useLayoutEditor';
import {LayoutToolbar} from './LayoutToolbar';
import {PageStepper} from './PageStepper';
import {TileToolbar} from './TileToolbar';
import {UndoToolbar} from './UndoToolbar';

interface EditorToolbarProps {
  editor: LayoutEditor;
  isCanvasShown: boolean;
  hasGridSelector: boolean;
  onAddTile(): void;
  onEditOpening(): void;
}

export function EditorToolbar({
  editor,
  isCanvasShown,
  hasGridSelector,
  onAddTile,
  onEditOpening,
}: EditorToolbarProps) {
  const accessory = isCanvasShown && editor.pageCount > 1 && <PageStepper editor={editor} />;
  const sharedProps = {editor, accessory, onAddTile};

  if (editor.undoOffer !== null) {
    return <UndoToolbar {...sharedProps} message={editor.undoOffer} />;
  }
  if (editor.selectedTile) {
    return <TileToolbar {...sharedProps} tile={editor.selectedTile} />;
  }
  return (
    <LayoutToolbar
      {...sharedProps}
      hasGridSelector={hasGridSelector}
      onEditOpening={onEditOpening}
    />
  );
}
