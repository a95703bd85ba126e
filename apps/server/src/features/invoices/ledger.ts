import { randomUUID } from 'node:crypto';
import {
  type CalendarDate,
  type InvoicePaymentMethod,
  type InvoiceStatus,
  type Pence,
  pence,
  settleInvoice,
  sumPence,
} from '@portal/domain';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { queueReceipt } from './receipt';
import { type InvoiceRow, recordChange } from './rows';

type PaymentRow = Row<'invoicePayments'>;
type Changes = Partial<Pick<InvoiceRow, 'creditedPence' | 'hasCheckout' | 'voidedAt' | 'sealedVoidReason'>>;

/** Read afresh, since the caller's copy may be from before its own last change. */
function currentRow(tx: Tx, id: string): Promise<InvoiceRow> {
  return tx.db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function paymentsOf(tx: Tx, invoiceId: string): Promise<PaymentRow[]> {
  return tx.db
    .selectFrom('invoicePayments')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .orderBy('position')
    .execute();
}

export function netPaid(payments: readonly PaymentRow[]): Pence {
  const standing = payments.filter((payment) => !payment.reversedAt);
  return sumPence(
    standing.map(({ method, amountPence }) => pence(method === 'refund' ? -amountPence : amountPence)),
  );
}

/** The payment that settled the invoice keeps its place for as long as it stands. */
function settlingReference(row: InvoiceRow, payments: readonly PaymentRow[]): string | null {
  const references = payments
    .filter((payment) => !payment.reversedAt && payment.method !== 'refund')
    .map((payment) => payment.reference || row.number);
  return references.find((reference) => reference === row.paymentRef) ?? references.at(-1) ?? null;
}

/** The only writer of an issued invoice: applies the changes, then works its balance and status out again. */
export async function settle(tx: Tx, invoiceId: string, changes: Changes = {}): Promise<InvoiceRow> {
  const row = { ...(await currentRow(tx, invoiceId)), ...changes };
  const payments = await paymentsOf(tx, invoiceId);
  const paidPence = netPaid(payments);
  const settlement = settleInvoice({
    ...row,
    paidPence,
    isVoid: row.voidedAt !== null,
    hasCheckout: row.hasCheckout === 1,
  });
  const isPaid = settlement.status === 'paid';
  const settled = {
    ...changes,
    ...settlement,
    paidPence,
    paymentRef: isPaid ? settlingReference(row, payments) : null,
    paidAt: isPaid ? (row.paidAt ?? tx.now.toISOString()) : null,
  };
  await tx.db.updateTable('invoices').set(settled).where('id', '=', invoiceId).execute();
  return { ...row, ...settled };
}

export interface NewPayment {
  id?: string;
  amountPence: Pence;
  method: InvoicePaymentMethod;
  /** A card's is the gateway's own, and the database refuses it twice on one invoice. */
  reference: string;
  paidOn?: CalendarDate;
  /** Sends no receipt. */
  isQuiet?: boolean;
}

export interface RecordedPayment {
  paymentId: string;
  /** The invoice as the money found it. */
  found: { status: InvoiceStatus; balancePence: Pence };
  invoice: InvoiceRow;
}

/** Records money whatever the invoice's status. What is not owed shows as `refundDuePence`. */
export async function recordPayment(
  tx: Tx,
  { id: invoiceId }: Pick<InvoiceRow, 'id'>,
  { id = randomUUID(), amountPence, method, reference, paidOn = tx.today, isQuiet = false }: NewPayment,
): Promise<RecordedPayment> {
  const { status, balancePence } = await currentRow(tx, invoiceId);
  const isReceiptDue = method !== 'refund' && !isQuiet;
  await tx.db
    .insertInto('invoicePayments')
    .values({
      id,
      invoiceId,
      position: (await paymentsOf(tx, invoiceId)).length + 1,
      method,
      amountPence,
      reference,
      paidOn,
      isReceiptDue: isReceiptDue ? 1 : 0,
      createdAt: tx.now.toISOString(),
    })
    .execute();
  const invoice = await settle(tx, invoiceId);
  await recordChange(
    tx,
    invoice,
    method === 'refund' ? 'invoice.refund_recorded' : 'invoice.payment_recorded',
    id,
  );
  if (isReceiptDue) await queueReceipt(tx, id);
  if (isReceiptDue) await notify(tx, { staffFor: invoice.entityId }, { type: 'payment', paymentId: id });
  return { paymentId: id, found: { status, balancePence }, invoice };
}

/** Says whether a checkout is live. A paid or void invoice keeps its status either way. */
export async function setProcessing(
  tx: Tx,
  { id }: Pick<InvoiceRow, 'id'>,
  isLive: boolean,
): Promise<InvoiceRow> {
  const invoice = await settle(tx, id, { hasCheckout: isLive ? 1 : 0 });
  tx.notices.push({ event: { topic: 'invoices', entityId: invoice.entityId }, staffOf: invoice.firmId });
  return invoice;
}
