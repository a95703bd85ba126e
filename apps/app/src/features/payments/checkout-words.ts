import type { Checkout } from '@portal/contract';
import { formatPence } from '@portal/domain';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export interface CheckoutWords {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

const STILL_UNPAID = 'No money was taken, and the invoice is still unpaid.';

const STAGES: Record<Checkout['stage'], CheckoutWords> = {
  none: {
    tone: 'muted',
    icon: 'invoice',
    title: 'Not paid yet',
    message: 'No card payment has been started.',
  },
  open: {
    tone: 'accent',
    icon: 'clock',
    title: 'Payment in progress',
    message: 'If you have just paid, this will update in a moment. If not, you can continue or cancel.',
  },
  cancelling: {
    tone: 'accent',
    icon: 'clock',
    title: 'Cancelling the payment',
    message: 'We are waiting for the payment service to close the checkout. This will update by itself.',
  },
  confirming: {
    tone: 'accent',
    icon: 'clock',
    title: 'Processing your payment',
    message: 'This usually takes a few seconds, and will update by itself. Please don’t pay again.',
  },
  held: {
    tone: 'warning',
    icon: 'flag',
    title: 'Your payment is being checked',
    message:
      'The amount taken was not the amount asked for, so your accountant has been told. Please don’t pay again.',
  },
  succeeded: {
    tone: 'accent',
    icon: 'invoice',
    title: 'There is more to pay',
    message: 'Your card payment arrived, and the invoice shows what is left.',
  },
  cancelled: { tone: 'muted', icon: 'cancelled', title: 'Payment cancelled', message: STILL_UNPAID },
  expired: { tone: 'muted', icon: 'clock', title: 'The checkout timed out', message: STILL_UNPAID },
  failed: {
    tone: 'bad',
    icon: 'alert',
    title: 'The payment didn’t go through',
    message: 'The invoice is still unpaid.',
  },
};

const DECLINED: CheckoutWords = {
  tone: 'warning',
  icon: 'card',
  title: 'A card was declined',
  message: 'Continue to try another, or cancel. If you have since paid, this will update in a moment.',
};

type Standing = Pick<Checkout, 'invoiceStatus' | 'stage' | 'amountPence' | 'wasDeclined'>;

export function checkoutWords({ invoiceStatus, stage, amountPence, wasDeclined }: Standing): CheckoutWords {
  if (invoiceStatus === 'void') {
    const message = 'There is nothing to pay. If your card was charged, your accountant will be told.';
    return { tone: 'muted', icon: 'cancelled', title: 'This invoice is void', message };
  }
  if (invoiceStatus === 'paid') {
    const thanks =
      stage === 'succeeded' && amountPence && `Thank you. We have your ${formatPence(amountPence)}.`;
    return { tone: 'good', icon: 'done', title: 'Paid', message: thanks || 'There is nothing left to pay.' };
  }
  return stage === 'open' && wasDeclined ? DECLINED : STAGES[stage];
}
