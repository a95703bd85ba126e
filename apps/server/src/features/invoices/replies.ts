import { isDeepStrictEqual } from 'node:util';
import type { CreditNote, Invoice, InvoiceDetail } from '@portal/contract';
import { type CalendarDate, isStaff, type PricedLines } from '@portal/domain';
import type { Keys } from '../../core/keys';
import type { Row } from '../../db/schema';
import { readFirmDetails } from '../firm';
import { headingOf, type InvoiceRow, type Reader, requireInvoice, unsealJson, type Viewer } from './rows';

export type SealedLines = Pick<PricedLines, 'lines' | 'vatBands'>;
export type SealedCredit = SealedLines & { reason: string };

export const LISTED_COLUMNS = [
  'id',
  'entityId',
  'number',
  'issueDate',
  'taxPoint',
  'dueDate',
  'status',
  'netPence',
  'vatPence',
  'totalPence',
  'paidPence',
  'creditedPence',
  'balancePence',
  'refundDuePence',
  'paymentRef',
  'paidAt',
  'repeatingInvoiceId',
  'repeatOn',
] as const;

type Listed = Pick<InvoiceRow, (typeof LISTED_COLUMNS)[number]>;

export function linesOf(keys: Keys, row: Pick<InvoiceRow, 'id' | 'sealedLines'>): SealedLines {
  return unsealJson(keys, row.id, row.sealedLines);
}

export function toInvoice(keys: Keys, row: Listed & { sealedLines: string; entityName: string }): Invoice {
  const invoice: Record<string, unknown> = { entityName: row.entityName, currency: 'GBP' };
  for (const column of LISTED_COLUMNS) invoice[column] = row[column];
  return Object.assign(invoice, linesOf(keys, row)) as Invoice;
}

export function toCreditNote(keys: Keys, row: Row<'creditNotes'>): CreditNote {
  const { id, number, issueDate, netPence, vatPence, totalPence } = row;
  const content = unsealJson<SealedCredit>(keys, id, row.sealedContent);
  return { id, number, issueDate, ...content, netPence, vatPence, totalPence };
}

export async function creditNotesOf({ db, keys }: Reader, invoice: InvoiceRow): Promise<CreditNote[]> {
  if (invoice.creditedPence === 0) return [];
  const rows = await db
    .selectFrom('creditNotes')
    .selectAll()
    .where('invoiceId', '=', invoice.id)
    .orderBy('sequence')
    .execute();
  return rows.map((row) => toCreditNote(keys, row));
}

export async function readInvoice(
  reader: Reader,
  viewer: Viewer,
  id: string,
  today: CalendarDate,
): Promise<InvoiceDetail> {
  const { db, keys } = reader;
  const row = await requireInvoice(db, viewer, id);
  const { supplier, customer, note, bankAccount: printed } = headingOf(keys, row);
  const { bankAccount } = await readFirmDetails(reader, row.firmId);
  const payments = await db
    .selectFrom('invoicePayments')
    .select(['id', 'method', 'amountPence', 'reference', 'paidOn', 'reversedAt'])
    .where('invoiceId', '=', id)
    .orderBy('position')
    .execute();
  return {
    ...toInvoice(keys, row),
    supplier,
    customer,
    note,
    bankAccount,
    hasBankAccountChanged: printed !== null && !isDeepStrictEqual(printed, bankAccount),
    payments: payments.filter((payment) => !payment.reversedAt || isStaff(viewer.role)),
    creditNotes: await creditNotesOf(reader, row),
    voidedAt: row.voidedAt,
    voidReason: row.sealedVoidReason && unsealJson<string>(keys, id, row.sealedVoidReason),
    today,
  };
}
