import { addToInbox, clearFromInbox } from '../../core/inbox';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';

type Obligation = Row<'obligations'>;

async function restoreAnswers(tx: Tx, { id, entityId }: Obligation): Promise<void> {
  const latest = await tx.db
    .selectFrom('requests')
    .innerJoin('requestItems as item', 'item.requestId', 'requests.id')
    .innerJoin('users', 'users.id', 'item.sentById')
    .select(['requests.id as subjectId', 'users.id as fromId'])
    .where('obligationId', '=', id)
    .where('withdrawnAt', 'is', null)
    .where('item.state', '=', 'sent')
    .where('users.role', '=', 'client')
    .orderBy('item.sentAt', 'desc')
    .executeTakeFirst();
  if (latest) await addToInbox(tx, { kind: 'answer', entityId, ...latest });
}

/** What clients sent for a deadline leaves the inbox when it closes. Unreviewed answers return if it reopens. */
export async function followInbox(tx: Tx, before: Obligation, after: Obligation): Promise<void> {
  const [wasOpen, isOpen] = [before, after].map(({ doneOn, deletedAt }) => !doneOn && !deletedAt);
  if (isOpen === wasOpen) return;
  if (isOpen) return restoreAnswers(tx, after);
  await clearFromInbox(tx, tx.db.selectFrom('requests').select('id').where('obligationId', '=', after.id));
  if (after.action === 'pay') await clearFromInbox(tx, [after.id]);
}
