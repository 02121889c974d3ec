import isEqual from 'fast-deep-equal';
import {IconButton} from '../../components/IconButton';
import {DEFAULT_DRAFT} from '../../domain/layoutEditing/layoutDraft';
import type {LayoutEditor} from './useLayoutEditor';

interface EditorActionsProps {
  editor: LayoutEditor;
  isListShown: boolean;
  onToggleList(): void;
}

export function EditorActions({editor, isListShown, onToggleList}: EditorActionsProps) {
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo last change"
        isDisabled={!editor.canUndo}
        onPress={editor.undoDraftEdit}
      />
      <IconButton
        icon="refresh-ccw"
        label="Reset to default"
        isDisabled={isEqual(editor.draft, DEFAULT_DRAFT)}
        onPress={() => editor.editDraft(DEFAULT_DRAFT, 'Layout reset to default')}
      />
      <IconButton
        icon={isListShown ? 'grid' : 'list'}
        label={isListShown ? 'Show as grid' : 'Show as list'}
        onPress={onToggleList}
      />
    </>
  );
}
