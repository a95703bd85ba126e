import { formatDate, formatPence, INVOICE_PAYMENT_LABELS } from '@portal/domain';
import { findVisible, forWhom, type Reading, type Worded } from './wording';

export async function wordInvoice(reading: Reading, invoiceId: string): Worded {
  const invoice = await reading.db
    .selectFrom('invoices')
    .select(['entityId', 'number', 'balancePence', 'dueDate'])
    .where('id', '=', invoiceId)
    .executeTakeFirst();
  const entity = invoice && (await findVisible(reading, invoice.entityId));
  if (!entity || invoice.balancePence <= 0 || !reading.wants('invoices')) return null;
  const news = `You have a new invoice${forWhom(entity)}.`;
  return {
    subject: `Invoice ${invoice.number}${forWhom(entity)}`,
    push: news,
    paragraphs: [news, `${formatPence(invoice.balancePence)} is due by ${formatDate(invoice.dueDate)}.`],
    action: 'View the invoice',
    path: `/invoices/${invoiceId}`,
  };
}

export async function wordPayment(reading: Reading, paymentId: string): Worded {
  const payment = await reading.db
    .selectFrom('invoicePayments')
    .innerJoin('invoices', 'invoices.id', 'invoicePayments.invoiceId')
    .select(['invoiceId', 'entityId', 'number', 'amountPence', 'method'])
    .where('invoicePayments.id', '=', paymentId)
    .where('reversedAt', 'is', null)
    .executeTakeFirst();
  const entity = payment && (await findVisible(reading, payment.entityId));
  if (!entity || !reading.wants('payments')) return null;
  const { number, amountPence, method } = payment;
  return {
    subject: `Payment from ${entity.name}: invoice ${number}`,
    push: `${entity.name} has made a payment on invoice ${number}.`,
    paragraphs: [
      `${entity.name} has paid ${formatPence(amountPence)} on invoice ${number}.`,
      `Paid by: ${INVOICE_PAYMENT_LABELS[method]}`,
    ],
    action: 'View the invoice',
    path: `/staff/entities/${entity.id}/invoices/${payment.invoiceId}`,
  };
}
