import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { untilNoneLeft } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import { openObligations } from './open-obligations';
import type { ObligationRow } from './rows';

type Late = Pick<ObligationRow, 'id' | 'dueDate' | 'entityId'>;

/** Leaves `version` alone: midnight is no reason to refuse an edit that someone has open. */
async function markBatch(tx: Tx, last: Late | undefined, limit: number): Promise<Late[]> {
  let pending = openObligations(tx.db)
    .select(['id', 'dueDate', 'entityId'])
    .where('dueDate', '<', tx.today)
    .where('status', '=', 'pending');
  // Or each batch would read again all that are already marked.
  if (last) {
    pending = pending.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('dueDate', 'entityId'), '>=', tuple(last.dueDate, last.entityId)),
    );
  }
  const late = await pending.orderBy('dueDate').orderBy('entityId').limit(limit).execute();
  if (late.length > 0) {
    const ids = late.map(({ id }) => id);
    await tx.db.updateTable('obligations').set({ status: 'overdue' }).where('id', 'in', ids).execute();
    if (!last) await audit(tx, { action: 'obligations.marked_overdue', firmId: null });
  }
  // Every open screen counts days from today, whether or not anything of its own fell due.
  if (late.length < limit) tx.notices.push({ event: { topic: 'obligations' }, isForEveryone: true });
  return late;
}

export async function markOverdue(deps: Dependencies): Promise<void> {
  let last: Late | undefined;
  await untilNoneLeft(async (limit) => {
    const marked = await transact(deps, null, (tx) => markBatch(tx, last, limit));
    last = marked.at(-1);
    return marked.length;
  });
}
