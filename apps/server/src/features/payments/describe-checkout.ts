import type { Checkout } from '@portal/contract';
import { pence } from '@portal/domain';
import type { Caller } from '../../core/access';
import type { Database } from '../../db/schema';
import { requireInvoice } from '../invoices';
import { type Attempt, latestAttempt } from './attempts';

function stageOf({ state, isCancelWanted, paymentRef }: Attempt): Checkout['stage'] {
  switch (state) {
    case 'creating':
    case 'open':
      return isCancelWanted ? 'cancelling' : 'open';
    case 'confirming':
      return paymentRef ? 'held' : 'confirming';
    case 'expired':
      if (paymentRef) return 'failed';
      return isCancelWanted ? 'cancelled' : 'expired';
    case 'abandoned':
      return 'failed';
    default:
      return state;
  }
}

export async function describeCheckout(db: Database, caller: Caller, invoiceId: string): Promise<Checkout> {
  // In this order, so that the invoice is never older news than the attempt.
  const attempt = await latestAttempt(db, invoiceId);
  const invoice = await requireInvoice(db, caller, invoiceId);
  return {
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    entityId: invoice.entityId,
    entityName: invoice.entityName,
    invoiceStatus: invoice.status,
    stage: attempt ? stageOf(attempt) : 'none',
    amountPence: attempt ? pence(attempt.amountPence) : null,
    wasDeclined: attempt?.wasDeclined === 1,
  };
}
