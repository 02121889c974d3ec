import {useCallback} from 'react';
import {useSnackbar} from '../../components/useSnackbar';

const SAVE_FAILED_TEXT = "Couldn't save. Free up some storage and try again.";

/**
 * Returns a function that runs `save` and tells whether it succeeded. When `save` throws, the
 * snackbar shows the failure; the caller keeps its screen open so that no input is lost.
 */
export function useSaveAction(): (save: () => void) => boolean {
  const showSnackbar = useSnackbar();

  return useCallback(
    save => {
      try {
        save();
        return true;
      } catch {
        showSnackbar({text: SAVE_FAILED_TEXT});
        return false;
      }
    },
    [showSnackbar],
  );
}
