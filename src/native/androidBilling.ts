import type {Billing} from '../device/Billing';
import {callNative} from './callNative';
import NativeBilling from './specs/NativeBilling';
import {subscribeToNative} from './subscribeToNative';

export const androidBilling: Billing = {
  getPrice: () => callNative(() => NativeBilling.getPrice()),
  purchase: () => callNative(() => NativeBilling.purchase()),
  restore: () => callNative(() => NativeBilling.getOwnership()),
  isOwned: () => callNative(async () => (await NativeBilling.getOwnership()) === 'owned'),
  subscribe: listener =>
    subscribeToNative(NativeBilling.onChanged, ({ownership}) => listener(ownership)),
};
