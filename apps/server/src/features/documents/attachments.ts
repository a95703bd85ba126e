import { isStaff } from '@portal/domain';
import { visibleTo } from '../../core/access';
import { ApiError, fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { type DocumentRow, type Person, recordChange } from './rows';

interface Obligation {
  id: string;
  entityId: string;
}

export function findObligation(db: Database, person: Person, id: string): Promise<Obligation | undefined> {
  return db
    .selectFrom('obligations')
    .innerJoin('entities', 'entities.id', 'obligations.entityId')
    .select(['obligations.id', 'entityId'])
    .where('obligations.id', '=', id)
    .where('deletedAt', 'is', null)
    .where((eb) => visibleTo(person)(eb))
    .executeTakeFirst();
}

export async function attach(
  tx: Tx,
  person: Person,
  row: DocumentRow,
  obligation: Obligation,
): Promise<void> {
  if (obligation.entityId !== row.entityId) {
    const message = 'This document is filed under a different business from that deadline.';
    throw fieldError('obligationId', message, 'conflict');
  }
  const added = await tx.db
    .insertInto('attachments')
    .values({ obligationId: obligation.id, documentId: row.id, entityId: row.entityId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('documentId')
    .executeTakeFirst();
  if (added) await recordChange(tx, person.firmId, row, 'document.attached', obligation.id);
}

export async function detach(
  tx: Tx,
  person: Person,
  row: DocumentRow,
  obligation: Obligation,
): Promise<void> {
  if (!isStaff(person.role) && row.ownerId !== person.userId) {
    throw new ApiError('forbidden', 'You can take off only the documents that you uploaded.');
  }
  const removed = await tx.db
    .deleteFrom('attachments')
    .where('obligationId', '=', obligation.id)
    .where('documentId', '=', row.id)
    .returning('documentId')
    .executeTakeFirst();
  if (removed) await recordChange(tx, person.firmId, row, 'document.detached', obligation.id);
}

export async function dropAttachments(tx: Tx, row: DocumentRow): Promise<void> {
  await tx.db.deleteFrom('attachments').where('documentId', '=', row.id).execute();
}
