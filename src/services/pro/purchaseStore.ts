import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Ownership} from '../../device/Billing';

/** What Google Play has said in this process. Only the stored `isPro` unlocks anything. */
export interface PurchaseState {
  ownership: Ownership | null;
  /** Counts the `owned` and `pending` answers, so that a query can tell that it is stale. */
  purchaseReportCount: number;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(): PurchaseStore {
  return createStore<PurchaseState>(() => ({ownership: null, purchaseReportCount: 0}));
}
