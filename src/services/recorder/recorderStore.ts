import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PermissionKey} from '../../domain/permission';
import type {Notice} from '../notice';

/** What the recorder carries from one opening of the panel to the next. */
export interface RecorderUiState {
  /** The permission that the sheet sent the user into the app for. */
  awaitedPermission: PermissionKey | null;
  /** The open panel shows each of these two, and then clears it. */
  isSheetRequested: boolean;
  notice: Notice | null;
}

export type RecorderStore = StoreApi<RecorderUiState>;

export function createRecorderStore(): RecorderStore {
  return createStore<RecorderUiState>(() => ({
    awaitedPermission: null,
    isSheetRequested: false,
    notice: null,
  }));
}
