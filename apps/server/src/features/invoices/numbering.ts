import type { NextNumbers } from '@portal/contract';
import { FIRST_NUMBERS, type PaperKind, paperNumber, splitPaperNumber } from '@portal/domain';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { changeFirmRow } from '../firm';

interface Numbered {
  sequence: number;
  number: string;
}

const START_COLUMNS = { invoices: 'invoicesFrom', creditNotes: 'creditNotesFrom' } as const;

function lastIssued(db: Database, kind: PaperKind, firmId: string): Promise<Numbered | undefined> {
  return db
    .selectFrom(kind)
    .select(['sequence', 'number'])
    .where('firmId', '=', firmId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Transactions run one at a time and nothing numbered is deleted, so no number repeats or is skipped. */
export async function nextNumber(db: Database, kind: PaperKind, firmId: string): Promise<Numbered> {
  const chosen = await db
    .selectFrom('firmDetails')
    .select(`${START_COLUMNS[kind]} as start`)
    .where('firmId', '=', firmId)
    .executeTakeFirst();
  const start = chosen?.start ?? FIRST_NUMBERS[kind];
  const last = await lastIssued(db, kind, firmId);
  const sequence = Math.max(splitPaperNumber(start).sequence, (last?.sequence ?? 0) + 1);
  return { sequence, number: paperNumber(start, sequence) };
}

export async function nextNumbers(db: Database, firmId: string): Promise<NextNumbers> {
  return {
    invoices: (await nextNumber(db, 'invoices', firmId)).number,
    creditNotes: (await nextNumber(db, 'creditNotes', firmId)).number,
  };
}

export async function setNextNumbers(
  tx: Tx,
  firmId: string,
  wanted: Partial<NextNumbers>,
): Promise<NextNumbers> {
  const next = { ...(await nextNumbers(tx.db, firmId)), ...wanted };
  for (const kind of ['invoices', 'creditNotes'] as const) {
    const last = await lastIssued(tx.db, kind, firmId);
    if (last && splitPaperNumber(next[kind]).sequence <= last.sequence) {
      throw fieldError(kind, `${last.number} has been issued, so end with a number above ${last.sequence}.`);
    }
  }
  if (splitPaperNumber(next.invoices).prefix === splitPaperNumber(next.creditNotes).prefix) {
    throw fieldError(
      wanted.creditNotes ? 'creditNotes' : 'invoices',
      'Invoices and credit notes must start differently, or two could share a number.',
    );
  }
  await changeFirmRow(tx, firmId, 'firm.numbering_changed', {
    invoicesFrom: next.invoices,
    creditNotesFrom: next.creditNotes,
  });
  return next;
}
