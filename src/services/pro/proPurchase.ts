import type {Ownership} from '../../device/Billing';
import type {Unsubscribe} from '../../device/Observable';
import {isAppShowing} from '../../store/deviceStore';
import {subscribeToSelection} from '../../store/subscribeToSelection';
import {combineUnsubscribes} from '../combineUnsubscribes';
import {ignoreFailure} from '../ignoreFailure';
import type {Runtime} from '../runtime';

/** `unsaved`: Play confirmed the purchase, but storing it failed. */
export type ProStatus = 'notOwned' | 'pending' | 'unsaved' | 'owned';

export function getProStatus(isPro: boolean, ownership: Ownership | null): ProStatus {
  if (isPro) {
    return 'owned';
  }
  return ownership === 'owned' ? 'unsaved' : (ownership ?? 'notOwned');
}

/** Throws when an `owned` answer cannot be stored. */
async function recordOwnership({dataStore, purchaseStore}: Runtime, ownership: Ownership) {
  purchaseStore.setState(({purchaseReportCount}) => ({
    ownership,
    purchaseReportCount: purchaseReportCount + Number(ownership !== 'notOwned'),
  }));
  if (ownership === 'owned') {
    dataStore.updateSettings({isPro: true, lastVerifiedPurchaseAt: new Date().toISOString()});
  }
}

/** Only a query can end Pro: Play's events list what changed, not everything that is owned. */
async function applyQuery(runtime: Runtime, query: () => Promise<Ownership>): Promise<void> {
  const {dataStore, purchaseStore} = runtime;
  const reportCountAtStart = purchaseStore.getState().purchaseReportCount;
  const ownership = await query();
  const isStale = purchaseStore.getState().purchaseReportCount !== reportCountAtStart;
  if (ownership === 'owned') {
    await recordOwnership(runtime, ownership);
  } else if (!isStale) {
    await recordOwnership(runtime, ownership);
    if (dataStore.getState().settings.isPro) {
      dataStore.updateSettings({isPro: false, lastVerifiedPurchaseAt: null});
    }
  }
}

export async function purchasePro(runtime: Runtime): Promise<void> {
  const result = await runtime.device.billing.purchase();
  if (result !== 'cancelled') {
    await recordOwnership(runtime, result);
  }
}

export function restorePro(runtime: Runtime): Promise<void> {
  return applyQuery(runtime, runtime.device.billing.restore);
}

function verifyPro(runtime: Runtime): Promise<void> {
  // `isOwned` cannot tell a payment that is still pending from one that was cancelled.
  if (runtime.purchaseStore.getState().ownership === 'pending') {
    return restorePro(runtime);
  }
  return applyQuery(runtime, async () =>
    (await runtime.device.billing.isOwned()) ? 'owned' : 'notOwned',
  );
}

/** Asks Play each time the app appears. A process that only shows the panel never connects. */
export function startProVerification(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes([
    runtime.device.billing.subscribe(ownership =>
      ignoreFailure(recordOwnership(runtime, ownership)),
    ),
    subscribeToSelection(runtime.deviceStore, isAppShowing, isShowing => {
      if (isShowing) {
        ignoreFailure(verifyPro(runtime));
      }
    }),
  ]);
}
