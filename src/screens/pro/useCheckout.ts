import {useEffect, useState} from 'react';
import {useRuntime} from '../../services/hooks';
import {ignoreFailure} from '../../services/ignoreFailure';
import {purchasePro, restorePro} from '../../services/pro/proPurchase';

/** `billing.purchase` has no timeout, so Buy stays busy only while Play's sheet should appear. */
const PURCHASE_BUSY_TIMEOUT_MS = 15_000;

export type CheckoutStep =
  'idle' | 'purchasing' | 'purchaseFailed' | 'restoring' | 'restoreFailed' | 'restoreAnswered';

export interface Checkout {
  step: CheckoutStep;
  purchase(): void;
  restore(): void;
}

export function useCheckout(): Checkout {
  const runtime = useRuntime();
  const [step, setStep] = useState<CheckoutStep>('idle');

  // Finds a payment that an earlier process left pending.
  useEffect(() => ignoreFailure(restorePro(runtime)), [runtime]);

  useEffect(() => {
    if (step === 'purchasing') {
      const timer = setTimeout(() => setStep('idle'), PURCHASE_BUSY_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [step]);

  function purchase() {
    setStep('purchasing');
    purchasePro(runtime).then(
      () => setStep('idle'),
      () => setStep('purchaseFailed'),
    );
  }

  function restore() {
    setStep('restoring');
    restorePro(runtime).then(
      () => setStep('restoreAnswered'),
      () => setStep('restoreFailed'),
    );
  }

  return {step, purchase, restore};
}
