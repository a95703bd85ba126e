import type { MoneyReview } from '@portal/contract';
import { formatPence } from '@portal/domain';

export function reviewWords(review: MoneyReview): { title: string; advice: string } {
  const { amountPence, askedPence, currency } = review;
  const amount = currency === 'GBP' ? formatPence(amountPence) : `A payment in ${currency}`;
  const refundIt = 'Refund it in Stripe, then record the refund on the invoice.';

  switch (review.kind) {
    case 'paid_twice':
      return { title: `${amount} was paid twice`, advice: `More arrived than was owed. ${refundIt}` };
    case 'paid_after_void':
      return { title: `${amount} was paid on a void invoice`, advice: refundIt };
    case 'wrong_amount':
      return {
        title: `${amount} was taken instead of ${formatPence(askedPence)}`,
        advice: `It does not count towards the invoice yet. ${currency === 'GBP' ? 'Keep it, or refund' : 'Refund'} it in Stripe.`,
      };
    case 'unconfirmed':
      return {
        title: `No word on a checkout for ${amount}`,
        advice:
          'It can no longer be paid, but Stripe has not said how it ended. Look it up there. Releasing it unblocks the invoice, so that a payment can be made or recorded.',
      };
    case 'refund':
      return {
        title: `${amount} was refunded`,
        advice:
          'The invoice has not changed. If the money was not owed, credit any fee that you are giving up, then record the refund. If it is still owed, reverse the payment.',
      };
    case 'refund_failed':
      return {
        title: `${amount} could not be refunded`,
        advice:
          'The client does not have it. See why in Stripe. Unless they are disputing the payment, try again or pay them by bank transfer.',
      };
    case 'dispute':
      return {
        title: `${amount} is disputed`,
        advice: 'The client’s bank is asking for it back. Reply in Stripe before the deadline shown there.',
      };
    case 'dispute_won':
      return { title: `A dispute over ${amount} ended in your favour`, advice: 'The firm keeps the money.' };
    case 'dispute_lost':
      return {
        title: `A dispute over ${amount} was lost`,
        advice:
          'The money has gone back to the client. If it is still owed, reverse the payment on the invoice.',
      };
  }
}
