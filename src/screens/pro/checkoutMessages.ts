import type {IconName} from '../../domain/icon';
import type {ProStatus} from '../../services/pro/proPurchase';
import type {CheckoutStep} from './useCheckout';
import type {Price} from './usePrice';

export interface CheckoutMessage {
  icon: IconName;
  title: string;
  text: string;
  isError: boolean;
}

const PLAY_UNREACHABLE: CheckoutMessage = {
  icon: 'wifi-off',
  title: "Can't reach Google Play",
  text: "Check that you're online and signed in to the Play Store.",
  isError: true,
};

const PURCHASE_FAILED: CheckoutMessage = {
  icon: 'alert-circle',
  title: "The purchase didn't go through",
  text: 'Try again. If you were charged, use Restore purchase.',
  isError: true,
};

const PURCHASE_UNSAVED: CheckoutMessage = {
  icon: 'alert-circle',
  title: "You own Pro, but it couldn't be saved",
  text: "Free up some storage and try again. You won't be charged twice.",
  isError: true,
};

const PAYMENT_PENDING: CheckoutMessage = {
  icon: 'clock',
  title: 'Payment pending',
  text: 'Pro unlocks by itself once Google Play confirms your payment.',
  isError: false,
};

const NOTHING_TO_RESTORE: CheckoutMessage = {
  icon: 'info',
  title: 'Nothing to restore',
  text: 'Bought Pro with another Google account? Switch to it in the Play Store.',
  isError: false,
};

export function getCheckoutMessage(
  status: ProStatus,
  step: CheckoutStep,
  priceStatus: Price['status'],
): CheckoutMessage | null {
  if (status === 'unsaved') {
    return PURCHASE_UNSAVED;
  }
  if (step === 'restoreFailed') {
    return PLAY_UNREACHABLE;
  }
  if (status === 'pending') {
    return step === 'restoreAnswered'
      ? {...PAYMENT_PENDING, title: 'Payment still pending'}
      : PAYMENT_PENDING;
  }
  if (step === 'purchaseFailed') {
    return PURCHASE_FAILED;
  }
  if (step === 'restoreAnswered') {
    return NOTHING_TO_RESTORE;
  }
  return priceStatus === 'error' ? PLAY_UNREACHABLE : null;
}
