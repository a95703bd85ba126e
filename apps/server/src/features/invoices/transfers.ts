import type { ParsedInput, Routes } from '@portal/contract';
import { formatPence, type InvoicePaymentMethod } from '@portal/domain';
import { ApiError, fieldError, notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { requireNoCheckout } from './checkout-guard';
import { netPaid, paymentsOf, recordPayment, settle } from './ledger';
import { alreadyDone, type InvoiceRow, recordChange } from './rows';

type Refund = ParsedInput<Routes['recordRefund']>['body'];
type Transfer = ParsedInput<Routes['recordBankTransfer']>['body'];
type Entry = Refund & { id: string; method: InvoicePaymentMethod };

async function isRepeat(tx: Tx, invoice: InvoiceRow, entry: Entry): Promise<boolean> {
  const earlier = await tx.db
    .selectFrom('invoicePayments')
    .selectAll()
    .where('id', '=', entry.id)
    .executeTakeFirst();
  if (!earlier) return false;
  const { method, amountPence, reference, paidOn = earlier.paidOn } = entry;
  const sent = { invoiceId: invoice.id, method, amountPence, reference, paidOn };
  const fields = Object.keys(sent) as (keyof typeof sent)[];
  if (fields.every((field) => sent[field] === earlier[field])) return true;
  throw alreadyDone('This has already been recorded');
}

function requireNotInFuture(tx: Tx, { paidOn = tx.today }: Refund): void {
  if (paidOn > tx.today) throw fieldError('paidOn', 'Choose today or an earlier date.');
}

/** More than the balance is usually a slip, or the same transfer entered twice, so it has to be confirmed. */
export async function recordBankTransfer(
  tx: Tx,
  invoice: InvoiceRow,
  id: string,
  { isOverpayment, ...transfer }: Transfer,
): Promise<void> {
  const entry = { ...transfer, id, method: 'bank_transfer' } as const;
  if (await isRepeat(tx, invoice, entry)) return;
  requireNotInFuture(tx, entry);
  if (entry.amountPence > invoice.balancePence && !isOverpayment) {
    const standing =
      invoice.balancePence > 0
        ? `This is more than the ${formatPence(invoice.balancePence)} that is owed.`
        : `This invoice is ${invoice.status === 'void' ? 'void' : 'already paid'}.`;
    throw fieldError(
      'amountPence',
      `${standing} If the money did arrive, record it as an overpayment.`,
      'conflict',
    );
  }
  requireNoCheckout(invoice);
  await recordPayment(tx, invoice, entry);
}

export async function recordRefund(tx: Tx, invoice: InvoiceRow, id: string, refund: Refund): Promise<void> {
  const entry = { ...refund, id, method: 'refund' } as const;
  if (await isRepeat(tx, invoice, entry)) return;
  requireNotInFuture(tx, entry);
  if (entry.amountPence > invoice.refundDuePence) {
    const due = invoice.refundDuePence > 0 ? `Only ${formatPence(invoice.refundDuePence)}` : 'Nothing';
    throw fieldError(
      'amountPence',
      `${due} is due back. To give back more, issue a credit note first.`,
      'conflict',
    );
  }
  await recordPayment(tx, invoice, entry);
}

/** The entry stays on record, and no longer counts. */
export async function reversePayment(tx: Tx, invoice: InvoiceRow, id: string): Promise<void> {
  const payments = await paymentsOf(tx, invoice.id);
  const payment = payments.find((candidate) => candidate.id === id);
  if (!payment) throw notFound();
  if (payment.reversedAt) return;
  if (netPaid(payments.filter((other) => other !== payment)) < 0) {
    throw new ApiError('conflict', 'Some of this payment has been refunded. Reverse that refund first.');
  }
  requireNoCheckout(invoice);
  await tx.db
    .updateTable('invoicePayments')
    .set({ reversedAt: tx.now.toISOString(), isReceiptDue: 0 })
    .where('id', '=', id)
    .execute();
  await settle(tx, invoice.id);
  await recordChange(tx, invoice, 'invoice.payment_reversed', id);
}
