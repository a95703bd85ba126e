import { type DraftLine, linesLeftToCredit, pence, priceCredit, voidingProblem } from '@portal/domain';
import { ApiError, fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { requireNoCheckout } from './checkout-guard';
import { settle } from './ledger';
import { nextNumber } from './numbering';
import { creditNotesOf, linesOf, type SealedCredit } from './replies';
import { alreadyDone, hashRequest, type InvoiceRow, recordChange, sealJson } from './rows';

export async function voidInvoice(tx: Tx, invoice: InvoiceRow, reason: string): Promise<void> {
  if (invoice.status === 'void') return;
  const problem = voidingProblem(invoice);
  if (problem) throw new ApiError('conflict', problem);
  requireNoCheckout(invoice);
  await settle(tx, invoice.id, {
    voidedAt: tx.now.toISOString(),
    sealedVoidReason: sealJson(tx.keys, invoice.id, reason),
  });
  await recordChange(tx, invoice, 'invoice.voided');
}

/** With no `lines`, credits all that is left. Crediting what was already paid leaves a refund due. */
export async function issueCreditNote(
  tx: Tx,
  invoice: InvoiceRow,
  id: string,
  draft: { reason: string; lines?: DraftLine[] },
): Promise<void> {
  const requestHash = hashRequest(tx, [invoice.id, draft]);
  const earlier = await tx.db
    .selectFrom('creditNotes')
    .select('requestHash')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.requestHash === requestHash) return;
  if (earlier) throw alreadyDone('This credit note has already been issued');
  if (invoice.status === 'void')
    throw new ApiError('conflict', 'This invoice is void, so there is nothing to credit.');
  if (invoice.creditedPence === invoice.totalPence) {
    throw new ApiError('conflict', 'This invoice has already been credited in full.');
  }

  const creditNotes = await creditNotesOf(tx, invoice);
  const creditable = { number: invoice.number, ...linesOf(tx.keys, invoice), creditNotes };
  const { value, problem } = priceCredit(creditable, draft.lines ?? linesLeftToCredit(creditable));
  if (!value) throw fieldError('lines', problem);
  requireNoCheckout(invoice);

  const { lines, vatBands, ...totals } = value;
  const content: SealedCredit = { reason: draft.reason, lines, vatBands };
  await tx.db
    .insertInto('creditNotes')
    .values({
      id,
      firmId: invoice.firmId,
      invoiceId: invoice.id,
      ...(await nextNumber(tx.db, 'creditNotes', invoice.firmId)),
      issueDate: tx.today,
      ...totals,
      sealedContent: sealJson(tx.keys, id, content),
      requestHash,
      createdAt: tx.now.toISOString(),
    })
    .execute();
  await settle(tx, invoice.id, { creditedPence: pence(invoice.creditedPence + totals.totalPence) });
  await recordChange(tx, invoice, 'invoice.credited', id);
}
