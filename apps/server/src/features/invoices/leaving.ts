import type { InvoiceDetail } from '@portal/contract';
import { type CalendarDate, ERASED_NAME, invoiceRetentionEndsOn } from '@portal/domain';
import { giveWay } from '../../core/slices';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { creditNotePdf, invoicePdf } from './papers';
import { stopRepeatingInvoice } from './repeating';
import { selectRepeats } from './repeating-rows';
import { headingOf, type InvoiceRow, type Reader, sealJson, unsealJson } from './rows';

function invoicesOf(db: Database, entityId: string): Promise<InvoiceRow[]> {
  return db.selectFrom('invoices').selectAll().where('entityId', '=', entityId).orderBy('sequence').execute();
}

export async function stopRepeatingInvoices(tx: Tx, entityId: string): Promise<void> {
  for (const row of await selectRepeats(tx.db).where('entityId', '=', entityId).execute()) {
    await stopRepeatingInvoice(tx, row);
  }
}

/** Every invoice and credit note of an entity. */
export async function invoicePapersOf(
  reader: Reader,
  entityId: string,
): Promise<{ fileName: string; bytes: Buffer }[]> {
  const papers = [];
  for (const invoice of await invoicesOf(reader.db, entityId)) {
    papers.push(await invoicePdf(reader, invoice));
    const notes = reader.db.selectFrom('creditNotes').select('id').where('invoiceId', '=', invoice.id);
    for (const { id } of await notes.execute()) papers.push(await creditNotePdf(reader, invoice, id));
    await giveWay();
  }
  return papers;
}

export async function eraseRepeatingInvoices({ db }: Tx, entityId: string): Promise<void> {
  await db
    .updateTable('invoices')
    .set({ repeatingInvoiceId: null })
    .where('entityId', '=', entityId)
    .execute();
  await db.deleteFrom('repeatingInvoices').where('entityId', '=', entityId).execute();
}

/** True while money is owed either way, and for six years from the last invoice, credit note or payment. */
export async function mustKeepInvoices({ db, today }: Tx, entityId: string): Promise<boolean> {
  const invoices = await invoicesOf(db, entityId);
  if (invoices.some((row) => row.balancePence > 0 || row.refundDuePence > 0)) return true;
  const ids = db.selectFrom('invoices').select('id').where('entityId', '=', entityId);
  const notes = await db
    .selectFrom('creditNotes')
    .select('issueDate')
    .where('invoiceId', 'in', ids)
    .execute();
  const payments = await db
    .selectFrom('invoicePayments')
    .select('paidOn')
    .where('invoiceId', 'in', ids)
    .execute();
  const days: CalendarDate[] = [
    ...[...invoices, ...notes].map((paper) => paper.issueDate),
    ...payments.map((payment) => payment.paidOn),
  ];
  return days.some((day) => invoiceRetentionEndsOn(day) > today);
}

function withoutWords(tx: Tx, id: string, sealed: string, changes: { reason?: string } = {}): string {
  const content = unsealJson<Pick<InvoiceDetail, 'lines'>>(tx.keys, id, sealed);
  const lines = content.lines.map((line): typeof line => ({ ...line, desc: 'Deleted' }));
  return sealJson(tx.keys, id, { ...content, ...changes, lines });
}

/** Leaves only numbers, dates and amounts, so that the firm's sequence and totals stay whole. */
export async function anonymiseInvoices(tx: Tx, entityId: string): Promise<void> {
  const { db, keys } = tx;
  for (const invoice of await invoicesOf(db, entityId)) {
    const { id } = invoice;
    const heading = { ...headingOf(keys, invoice), customer: { name: ERASED_NAME, address: '' }, note: '' };
    await db
      .updateTable('invoices')
      .set({
        sealedHeading: sealJson(keys, id, heading),
        sealedLines: withoutWords(tx, id, invoice.sealedLines),
        sealedVoidReason: invoice.sealedVoidReason && sealJson(keys, id, 'Deleted'),
        paymentRef: null,
      })
      .where('id', '=', id)
      .execute();
    // A card's reference is only the gateway's id, and is what stops it from being recorded twice.
    await db
      .updateTable('invoicePayments')
      .set({ reference: '' })
      .where('invoiceId', '=', id)
      .where('method', '!=', 'card')
      .execute();
    for (const note of await db.selectFrom('creditNotes').selectAll().where('invoiceId', '=', id).execute()) {
      const sealedContent = withoutWords(tx, note.id, note.sealedContent, { reason: 'Deleted' });
      await db.updateTable('creditNotes').set({ sealedContent }).where('id', '=', note.id).execute();
    }
  }
}
