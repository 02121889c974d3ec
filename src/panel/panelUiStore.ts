import {createContext, type ReactNode, useContext} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Notice} from '../services/notice';

/** What the overlay's panel shows on top of its tiles. It is cleared when the panel closes. */
export interface PanelUiState {
  notice: Notice | null;
  sheet: ReactNode;
}

export type PanelUiStore = StoreApi<PanelUiState>;

export const EMPTY_PANEL_UI: PanelUiState = {notice: null, sheet: null};

export function createPanelUiStore(): PanelUiStore {
  return createStore(() => EMPTY_PANEL_UI);
}

/** Only the overlay provides a store. A panel without one is a preview, which takes no input. */
export const PanelUiContext = createContext<PanelUiStore | null>(null);

export function useIsPreview(): boolean {
  return useContext(PanelUiContext) === null;
}
