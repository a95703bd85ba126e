import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { setStage } from './set-stage';

/** By obligation id. One with no current report for approval has no entry. */
export async function loadApprovals(
  db: Database,
  obligations: readonly { id: string; entityId: string }[],
): Promise<Map<string | null, 'waiting' | 'approved'>> {
  const letters = await db
    .selectFrom('letters')
    .select(['obligationId', 'status'])
    .where('entityId', 'in', [...new Set(obligations.map(({ entityId }) => entityId))])
    .where('obligationId', 'is not', null)
    .where('closedAt', 'is', null)
    .execute();
  const approvals = new Map<string | null, 'waiting' | 'approved'>();
  for (const { obligationId, status } of letters) {
    if (approvals.get(obligationId) === 'waiting') continue;
    approvals.set(obligationId, status === 'sent' ? 'waiting' : 'approved');
  }
  return approvals;
}

/** After a report is sent for approval, approved or withdrawn. Once none waits, the work is back with the firm. */
export async function followApprovals(
  tx: Tx,
  firmId: string,
  { obligationId: id, entityId }: { obligationId: string | null; entityId: string },
): Promise<void> {
  if (!id) return;
  const isWaiting = (await loadApprovals(tx.db, [{ id, entityId }])).get(id) === 'waiting';
  if (isWaiting) await setStage(tx, firmId, [id], 'awaiting_approval');
  else await setStage(tx, firmId, [id], 'in_progress', ['awaiting_approval']);
}
