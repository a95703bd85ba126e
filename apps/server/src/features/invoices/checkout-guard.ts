import type { InvoiceDetail } from '@portal/contract';
import type { Caller } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import { readInvoice } from './replies';
import { type InvoiceRow, requireInvoice } from './rows';

/** Ends the invoice's live checkout at the gateway, or throws the reason that it cannot. */
export type CloseCheckout = (invoiceId: string) => Promise<void>;

class CheckoutIsLive extends ApiError {
  constructor() {
    super('conflict', 'The client is paying this invoice right now. Wait a moment, then check it again.');
  }
}

/** Call it after every other check, so that a request which would be refused anyway closes no checkout. */
export function requireNoCheckout(invoice: InvoiceRow): void {
  if (invoice.status === 'processing') throw new CheckoutIsLive();
}

type Correction = (tx: Tx, invoice: InvoiceRow) => Promise<void>;

/** Runs a correction. If a checkout is in its way, has that closed outside any transaction and tries once more. */
export function corrector(
  deps: Dependencies,
  closeCheckout: CloseCheckout | undefined,
): (caller: Caller, invoiceId: string, correct: Correction) => Promise<InvoiceDetail> {
  return async (caller, invoiceId, correct) => {
    const attempt = (): Promise<InvoiceDetail> =>
      transact(deps, caller.userId, async (tx) => {
        await correct(tx, await requireInvoice(tx.db, caller, invoiceId));
        return readInvoice(tx, caller, invoiceId, tx.today);
      });
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof CheckoutIsLive) || !closeCheckout) throw error;
      await closeCheckout(invoiceId);
      return attempt();
    }
  };
}
