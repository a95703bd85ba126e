import { ApiError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { announce, auditDocument, type DocumentRow } from './rows';

/**
 * Keeps a finished document as evidence for the record `holderId`, such as a letter or a round of ID.
 * Repeating it is harmless, and several records may hold one document.
 */
export async function holdDocument(
  tx: Tx,
  firmId: string,
  row: DocumentRow,
  holderId: string,
): Promise<void> {
  const added = await tx.db
    .insertInto('documentHolds')
    .values({ documentId: row.id, holderId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('documentId')
    .executeTakeFirst();
  if (!added) return;
  await auditDocument(tx, firmId, row, 'document.held', holderId);
  announce(tx, firmId, row);
}

/** Ends one record's hold. The document is free again once no record holds it. */
export async function releaseDocument(
  tx: Tx,
  firmId: string,
  row: DocumentRow,
  holderId: string,
): Promise<void> {
  const removed = await tx.db
    .deleteFrom('documentHolds')
    .where('documentId', '=', row.id)
    .where('holderId', '=', holderId)
    .returning('documentId')
    .executeTakeFirst();
  if (!removed) return;
  await auditDocument(tx, firmId, row, 'document.released', holderId);
  announce(tx, firmId, row);
}

export async function requireNotHeld(
  db: Database,
  row: DocumentRow,
  act: 'changed' | 'removed',
): Promise<void> {
  const hold = await db
    .selectFrom('documentHolds')
    .select('holderId')
    .where('documentId', '=', row.id)
    .executeTakeFirst();
  if (!hold) return;
  throw new ApiError(
    'conflict',
    `This document is kept as evidence for a signature, an approval or an ID check, so it cannot be ${act}.`,
  );
}
