import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {
  createDraft,
  type DraftHistory,
  type LayoutDraft,
  recordEdit,
  undoEdit,
} from '../../domain/layoutEditing/layoutDraft';
import {useRuntime} from '../../services/hooks';

export interface EditableDraft {
  draft: LayoutDraft;
  hasChanges: boolean;
  canUndo: boolean;
  /** Describes the latest edit while the toolbar offers to undo it. */
  undoOffer: string | null;
  editDraft(changes: Partial<LayoutDraft>, undoOffer?: string): void;
  undoDraftEdit(): void;
  dismissUndoOffer(): void;
}

export function useDraftHistory(): EditableDraft {
  const {dataStore} = useRuntime();
  const [savedDraft] = useState(() => createDraft(dataStore.getState()));
  const [history, setHistory] = useState<DraftHistory>({draft: savedDraft, previousDrafts: []});
  const [undoOffer, setUndoOffer] = useState<string | null>(null);

  function editDraft(changes: Partial<LayoutDraft>, newUndoOffer?: string) {
    setHistory(current => recordEdit(current, {...current.draft, ...changes}));
    setUndoOffer(newUndoOffer ?? null);
  }

  function undoDraftEdit() {
    setHistory(undoEdit);
    setUndoOffer(null);
  }

  return {
    draft: history.draft,
    hasChanges: !isEqual(history.draft, savedDraft),
    canUndo: history.previousDrafts.length > 0,
    undoOffer,
    editDraft,
    undoDraftEdit,
    dismissUndoOffer: () => setUndoOffer(null),
  };
}
