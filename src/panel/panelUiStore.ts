import {createContext, type ReactNode, useContext} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Notice} from '../services/notice';

/** State that lasts for one open of the panel. */
export interface PanelUiState {
  notice: Notice | null;
  sheet: ReactNode;
  /** The media session that the user chose or last controlled. */
  musicSessionId: string | null;
}

export type PanelUiStore = StoreApi<PanelUiState>;

export const EMPTY_PANEL_UI: PanelUiState = {notice: null, sheet: null, musicSessionId: null};

export function createPanelUiStore(): PanelUiStore {
  return createStore(() => EMPTY_PANEL_UI);
}

/** Only the overlay provides a store. A panel without one is a preview, which takes no input. */
export const PanelUiContext = createContext<PanelUiStore | null>(null);

const PREVIEW_UI_STORE = createPanelUiStore();

export function usePanelUiStore(): PanelUiStore {
  return useContext(PanelUiContext) ?? PREVIEW_UI_STORE;
}

export function useIsPreview(): boolean {
  return useContext(PanelUiContext) === null;
}
