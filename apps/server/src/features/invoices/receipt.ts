import { formatDate, formatPence, INVOICE_PAYMENT_LABELS } from '@portal/domain';
import { reachablePeople } from '../../core/audience';
import { DAY_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type JobKind } from '../../core/jobs';
import { queueMail } from '../../core/mail';
import { type Tx, transact } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { invoicePdf } from './papers';
import { headingOf, type InvoiceRow } from './rows';

const USEFUL_FOR_MS = 7 * DAY_MS;

function standingOf({ status, balancePence, refundDuePence }: InvoiceRow): string {
  if (refundDuePence > 0) {
    const reason = status === 'void' ? 'This invoice was cancelled' : 'You have paid more than was owed';
    return `${reason}, so ${formatPence(refundDuePence)} is due back to you. We will be in touch about it.`;
  }
  return balancePence > 0 ? `${formatPence(balancePence)} is still to pay.` : 'There is nothing more to pay.';
}

function wordingOf(payment: Row<'invoicePayments'>, invoice: InvoiceRow, customerName: string): string[] {
  return [
    `Thank you. We received ${formatPence(payment.amountPence)} on ${formatDate(payment.paidOn)} for invoice ${invoice.number} to ${customerName}.`,
    `Paid by: ${INVOICE_PAYMENT_LABELS[payment.method]}`,
    ...(payment.reference ? [`Reference: ${payment.reference}`] : []),
    standingOf(invoice),
  ];
}

/** The PDF is drawn outside any transaction. Clearing `isReceiptDue` as the mail is queued makes it once only. */
async function sendReceipt(deps: Dependencies, { paymentId }: { paymentId: string }): Promise<void> {
  const { db, keys } = deps;
  if (!deps.mailer) return;
  const payment = await db
    .selectFrom('invoicePayments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const invoice = await db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', payment.invoiceId)
    .executeTakeFirstOrThrow();
  const clients = await reachablePeople(db, deps.clock.now())
    .innerJoin('entityClients', 'entityClients.userId', 'users.id')
    .select(['users.id', 'users.firmId', 'users.email', 'entityId'])
    .where('entityId', '=', invoice.entityId)
    .execute();
  if (clients.length === 0) return;

  const { supplier, customer } = headingOf(keys, invoice);
  const { fileName, mime, bytes } = await invoicePdf(deps, invoice);
  const letter = {
    firmName: supplier.name,
    subject: `Receipt for ${formatPence(payment.amountPence)}: invoice ${invoice.number}`,
    opening: wordingOf(payment, invoice, customer.name),
    button: { label: 'View the invoice', link: `${deps.url}/invoices/${invoice.id}` },
    closing: 'Please keep this receipt for your records. The invoice is attached.',
    attachments: [{ filename: fileName, contentType: mime, base64: bytes.toString('base64') }],
  };
  await transact(deps, null, async (tx) => {
    const claimed = await tx.db
      .updateTable('invoicePayments')
      .set({ isReceiptDue: 0 })
      .where('id', '=', paymentId)
      .where('isReceiptDue', '=', 1)
      .returning('id')
      .executeTakeFirst();
    if (!claimed) return;
    for (const client of clients) await queueMail(tx, { ...letter, to: client.email }, USEFUL_FOR_MS, client);
  });
}

export const receiptJob: JobKind<{ paymentId: string }> = { kind: 'receipt', run: sendReceipt };

export function queueReceipt(tx: Tx, paymentId: string): Promise<void> {
  return enqueue(tx, receiptJob, { paymentId }, USEFUL_FOR_MS);
}
