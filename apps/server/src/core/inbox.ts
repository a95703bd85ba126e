import { randomUUID } from 'node:crypto';
import type { Expression } from 'kysely';
import type { Row } from '../db/schema';
import type { Tx } from './transaction';

type Arrival = Pick<Row<'inboxItems'>, 'kind' | 'entityId' | 'subjectId' | 'fromId'>;

export function announceInbox(tx: Tx, [changed]: readonly { firmId: string }[]): void {
  if (changed) tx.notices.push({ event: { topic: 'inbox' }, staffOf: changed.firmId });
}

/** Puts what a client has sent before the staff. More of one kind about one subject renews its item. */
export async function addToInbox(tx: Tx, arrival: Arrival): Promise<void> {
  const { db } = tx;
  const last = await db
    .selectFrom('inboxItems')
    .select((eb) => eb.fn.max('sequence').as('sequence'))
    .executeTakeFirst();
  const item = {
    ...arrival,
    id: randomUUID(),
    sequence: (last?.sequence ?? 0) + 1,
    createdAt: tx.now.toISOString(),
  };
  const added = await db
    .insertInto('inboxItems')
    .values({ ...item, firmId: db.selectFrom('entities').select('firmId').where('id', '=', item.entityId) })
    .onConflict((conflict) => conflict.columns(['subjectId', 'kind']).doUpdateSet(item))
    .returning('firmId')
    .execute();
  announceInbox(tx, added);
}

/** For subjects that have been dealt with, or are gone. */
export async function clearFromInbox(
  tx: Tx,
  subjectIds: readonly string[] | Expression<{ id: string }>,
): Promise<void> {
  if (Array.isArray(subjectIds) && subjectIds.length === 0) return;
  const cleared = tx.db.deleteFrom('inboxItems').where('subjectId', 'in', subjectIds as string[]);
  announceInbox(tx, await cleared.returning('firmId').execute());
}

/** Follows a subject that is refiled under another entity. */
export async function refileInInbox(tx: Tx, subjectId: string, entityId: string): Promise<void> {
  const moved = tx.db.updateTable('inboxItems').set({ entityId }).where('subjectId', '=', subjectId);
  announceInbox(tx, await moved.returning('firmId').execute());
}
