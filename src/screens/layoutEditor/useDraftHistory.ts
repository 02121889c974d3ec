import isEqual from 'fast-deep-equal';
import {useCallback, useEffect, useState} from 'react';
import {useSnackbarController} from '../../components/snackbar/SnackbarContext';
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
  /** `snackbarText` is shown with an Undo action for as long as this edit is the latest. */
  editDraft(changes: Partial<LayoutDraft>, snackbarText?: string): void;
  undoDraftEdit(): void;
}

export function useDraftHistory(): EditableDraft {
  const {dataStore} = useRuntime();
  const snackbar = useSnackbarController();
  const [savedDraft] = useState(() => createDraft(dataStore.getState()));
  const [history, setHistory] = useState<DraftHistory>({draft: savedDraft, previousDrafts: []});
  const [undoOffer, setUndoOffer] = useState<{text: string} | null>(null);

  function editDraft(changes: Partial<LayoutDraft>, snackbarText?: string) {
    setHistory(current => recordEdit(current, {...current.draft, ...changes}));
    setUndoOffer(snackbarText === undefined ? null : {text: snackbarText});
  }

  const undoDraftEdit = useCallback(() => {
    setHistory(undoEdit);
    setUndoOffer(null);
  }, []);

  useEffect(() => {
    if (undoOffer) {
      const message = {...undoOffer, action: {title: 'Undo', onPress: undoDraftEdit}};
      snackbar.show(message);
      return () => snackbar.hide(message);
    }
  }, [undoOffer, snackbar, undoDraftEdit]);

  return {
    draft: history.draft,
    hasChanges: !isEqual(history.draft, savedDraft),
    canUndo: history.previousDrafts.length > 0,
    editDraft,
    undoDraftEdit,
  };
}
