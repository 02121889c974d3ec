import {type ReactNode, useMemo} from 'react';
import {useRuntime} from '../services/hooks';
import type {Notice} from '../services/notice';
import {isPanelShowing} from '../store/deviceStore';
import {usePanelUiStore} from './panelUiStore';

const FAILURE_NOTICE: Notice = {message: "That didn't work. Try again."};

export interface PanelActions {
  /** Shows the notice that `outcome` resolves with, or a general one when it rejects. */
  report(outcome: Promise<Notice | void>): void;
  /** Null closes the sheet. */
  showSheet(sheet: ReactNode): void;
}

export function usePanelActions(): PanelActions {
  const uiStore = usePanelUiStore();
  const {deviceStore} = useRuntime();
  return useMemo(
    () => ({
      async report(outcome) {
        const notice = await outcome.catch(() => FAILURE_NOTICE);
        if (notice && isPanelShowing(deviceStore.getState())) {
          uiStore.setState({notice});
        }
      },
      showSheet: sheet => uiStore.setState({sheet}),
    }),
    [uiStore, deviceStore],
  );
}
