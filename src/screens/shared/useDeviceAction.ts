import {useCallback} from 'react';
import {useSnackbar} from '../../components/useSnackbar';

/**
 * Returns a function that awaits `action` and resolves with whether it succeeded. When `action`
 * rejects, the snackbar shows `failureText`.
 */
export function useDeviceAction(): (
  action: Promise<unknown>,
  failureText: string,
) => Promise<boolean> {
  const showSnackbar = useSnackbar();

  return useCallback(
    async (action, failureText) => {
      try {
        await action;
        return true;
      } catch {
        showSnackbar({text: failureText});
        return false;
      }
    },
    [showSnackbar],
  );
}
