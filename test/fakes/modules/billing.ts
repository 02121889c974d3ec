import type {Billing, Ownership} from '../../../src/device/Billing';
import {DeviceError} from '../../../src/device/DeviceError';
import {createAsyncEmitter} from '../core/createEmitter';
import type {System} from '../system/createSystem';

interface BillingState {
  ownership: Ownership;
  isAcknowledged: boolean;
  isAcknowledgementFailing: boolean;
  isReachable: boolean;
  price: string;
}

export function createFakeBilling({prompts, createSavedRecord}: System) {
  const state = createSavedRecord<BillingState>('billing', {
    ownership: 'notOwned',
    isAcknowledged: false,
    isAcknowledgementFailing: false,
    isReachable: true,
    price: '€3.99',
  });
  const purchaseUpdates = createAsyncEmitter<Ownership>();

  function queryOwnership(): Ownership {
    if (!state.isReachable) {
      throw new DeviceError('unavailable', 'Google Play is unreachable');
    }
    state.isAcknowledged ||= state.ownership === 'owned' && !state.isAcknowledgementFailing;
    return state.ownership;
  }

  function setOwnership(ownership: Ownership) {
    state.ownership = ownership;
    state.isAcknowledged = false;
  }

  function reportPurchase(ownership: Ownership) {
    setOwnership(ownership);
    purchaseUpdates.emit(ownership);
  }

  const module: Billing = {
    async getPrice() {
      queryOwnership();
      return state.price;
    },
    async purchase() {
      const previousOwnership = queryOwnership();
      if (previousOwnership !== 'notOwned') {
        return previousOwnership;
      }
      const answer = await prompts.show('purchase', {price: state.price}, value => {
        if (value === 'success' || value === 'pending') {
          reportPurchase(value === 'success' ? 'owned' : 'pending');
        }
        return value;
      });
      if (answer === 'failure') {
        throw new DeviceError('unavailable', 'Google Play declined the payment');
      }
      const ownership = queryOwnership();
      return ownership === 'notOwned' ? 'cancelled' : ownership;
    },
    restore: async () => queryOwnership(),
    isOwned: async () => queryOwnership() === 'owned',
    subscribe: purchaseUpdates.subscribe,
  };

  const controls = {
    getState: () => ({...state}),
    /** Changes Play's records without an event: an earlier install, or a change while closed. */
    setOwnership,
    completePendingPurchase: () => reportPurchase('owned'),
    refund: () => setOwnership('notOwned'),
    setReachable(isReachable: boolean) {
      state.isReachable = isReachable;
    },
    setAcknowledgementFailing(isFailing: boolean) {
      state.isAcknowledgementFailing = isFailing;
    },
    setPrice(price: string) {
      state.price = price;
    },
  };

  return {module, controls};
}
