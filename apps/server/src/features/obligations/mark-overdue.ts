import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { type Tx, transact } from '../../core/transaction';
import { openObligations } from './open-obligations';

const BATCH_SIZE = 500;

/** Leaves `version` alone: midnight is no reason to refuse an edit that someone has open. */
async function markBatch(tx: Tx): Promise<number> {
  const late = openObligations(tx.db)
    .select('id')
    .where('dueDate', '<', tx.today)
    .where('status', '=', 'pending')
    .limit(BATCH_SIZE);
  const { numUpdatedRows } = await tx.db
    .updateTable('obligations')
    .set({ status: 'overdue' })
    .where('id', 'in', late)
    .executeTakeFirstOrThrow();

  const count = Number(numUpdatedRows);
  if (count > 0) await audit(tx, { action: 'obligations.marked_overdue', firmId: null });
  // Every open screen counts days from today, whether or not anything of its own fell due.
  if (count < BATCH_SIZE) tx.notices.push({ event: { topic: 'obligations' }, isForEveryone: true });
  return count;
}

export async function markOverdue(deps: Dependencies): Promise<void> {
  while ((await transact(deps, null, markBatch)) === BATCH_SIZE) await yieldToRequests();
}
