import { isItemMissing } from '@portal/domain';
import { clearFromInbox } from '../../core/inbox';
import type { Tx } from '../../core/transaction';
import { setStage } from '../work-list';
import { itemsOf, type Person, type RequestRow, recordDeed, updateRequest } from './rows';

export async function withdrawRequest(tx: Tx, staff: Person, request: RequestRow): Promise<void> {
  if (request.withdrawnAt) return;
  const { id, firmId, obligationId, title } = request;
  await updateRequest(tx, request, { withdrawnAt: tx.now.toISOString() });
  await clearFromInbox(tx, [id]);
  const isUntouched = (await itemsOf(tx.db, [id])).every(({ state }) => isItemMissing(state));
  await setStage(tx, firmId, [obligationId], isUntouched ? 'not_started' : 'in_progress', [
    'waiting_for_client',
  ]);
  await recordDeed(tx, staff, request, { type: 'withdrawn', details: [title] });
}

/** Their items go with them, and the record of chasing with the entity's obligations. */
export async function eraseRequests(tx: Tx, entityId: string): Promise<void> {
  await clearFromInbox(tx, tx.db.selectFrom('requests').select('id').where('entityId', '=', entityId));
  await tx.db.deleteFrom('requests').where('entityId', '=', entityId).execute();
}
