import { countRequestItems, isStaff, type RequestItemState } from '@portal/domain';
import { addToInbox, clearFromInbox } from '../../core/inbox';
import type { Tx } from '../../core/transaction';
import { setStage } from '../work-list';
import { type ItemRow, itemsOf, type Person, type PlacedItem, type RequestRow, updateRequest } from './rows';

export async function updateItem(tx: Tx, item: ItemRow, columns: Partial<ItemRow>): Promise<void> {
  await tx.db
    .updateTable('requestItems')
    .set({ ...columns, version: item.version + 1 })
    .where('id', '=', item.id)
    .execute();
}

/** Brings the request's counts, its obligation's stage and the staff inbox into line with its items. */
export async function followItems(tx: Tx, request: RequestRow): Promise<void> {
  const { id, firmId, obligationId } = request;
  const counts = countRequestItems(await itemsOf(tx.db, [id]));
  await updateRequest(tx, request, counts);
  if (counts.toReviewCount === 0) await clearFromInbox(tx, [id]);

  // Only as it turns, so that a stage which staff set by hand stands until then.
  const isWaiting = counts.missingCount > 0;
  if (request.withdrawnAt || isWaiting === request.missingCount > 0) return;
  if (isWaiting)
    await setStage(tx, firmId, [obligationId], 'waiting_for_client', ['not_started', 'in_progress']);
  else await setStage(tx, firmId, [obligationId], 'in_progress', ['not_started', 'waiting_for_client']);
}

/** An answer or an upload has come. */
export async function markSent(
  tx: Tx,
  sender: Person,
  { item, request }: PlacedItem,
  columns: Partial<ItemRow>,
): Promise<void> {
  await updateItem(tx, item, {
    ...columns,
    state: 'sent',
    sentById: sender.userId,
    sentAt: tx.now.toISOString(),
  });
  await followItems(tx, request);
  if (isStaff(sender.role)) return;
  await addToInbox(tx, {
    kind: 'answer',
    entityId: request.entityId,
    subjectId: request.id,
    fromId: sender.userId,
  });
}

async function stateByWhatIsLeft(tx: Tx, item: ItemRow): Promise<RequestItemState> {
  if (item.state === 'accepted') return 'accepted';
  const upload = await tx.db
    .selectFrom('requestUploads')
    .innerJoin('documents', 'documents.id', 'requestUploads.documentId')
    .select('documentId')
    .where('itemId', '=', item.id)
    .where('isReturned', '=', 0)
    .where('documents.state', '=', 'done')
    .executeTakeFirst();
  if (upload || (item.sealedAnswer && !item.isAnswerReturned)) return 'sent';
  return item.sealedReason ? 'returned' : 'missing';
}

/** An answer or an upload has been taken back. With nothing left, the item is wanted again. */
export async function markTakenBack(
  tx: Tx,
  { item, request }: PlacedItem,
  columns: Partial<ItemRow> = {},
): Promise<void> {
  const state = await stateByWhatIsLeft(tx, { ...item, ...columns });
  await updateItem(tx, item, {
    ...columns,
    state,
    ...(state === 'missing' && { sentById: null, sentAt: null }),
  });
  await followItems(tx, request);
}
