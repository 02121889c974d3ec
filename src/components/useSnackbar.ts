import {useSnackbarController, type SnackbarMessage} from './snackbar/SnackbarContext';

/** Returns a stable function. A new message replaces the current one and outlives its screen. */
export function useSnackbar(): (message: SnackbarMessage) => void {
  return useSnackbarController().show;
}
