import type {Unsubscribe} from './Observable';

export type Ownership = 'owned' | 'pending' | 'notOwned';

/**
 * The one-time Pro product. A call rejects unless Google Play gave a definite answer. Every call
 * acknowledges a completed purchase that is not acknowledged yet.
 */
export interface Billing {
  /** The price as Play formats it for the user's country. */
  getPrice(): Promise<string>;
  /** Shows Play's sheet and waits for the user. */
  purchase(): Promise<'owned' | 'pending' | 'cancelled'>;
  restore(): Promise<Ownership>;
  isOwned(): Promise<boolean>;
  /** Called when Play reports a purchase, such as a pending one that completed. */
  subscribe(listener: (ownership: Ownership) => void): Unsubscribe;
}
