import { isItemMissing, recordsWantedBy } from '@portal/domain';
import { ApiError, notFound } from '../../core/errors';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import { followItems, updateItem } from './change-item';
import {
  type ItemRow,
  itemsOf,
  type Person,
  type PlacedItem,
  type RequestRow,
  recordDeed,
  requireLive,
  updateRequest,
} from './rows';

function requireAsSeen(item: ItemRow, version: number): void {
  if (item.version === version) return;
  throw new ApiError('stale', `“${item.label}” has changed since you saw it. Look at it again first.`);
}

/** The firm is relying on them from now on, so the client can no longer take them back. */
async function keepUploads(tx: Tx, { entityId, firmId }: RequestRow, itemIds: string[]): Promise<void> {
  const uploads = tx.db.selectFrom('requestUploads').select('documentId').where('itemId', 'in', itemIds);
  await tx.db
    .updateTable('documents')
    .set({ isOpenedByStaff: 1 })
    .where('id', 'in', uploads)
    .where('state', '=', 'done')
    .execute();
  tx.notices.push({ event: { topic: 'documents', entityId }, staffOf: firmId });
}

export async function acceptItems(
  tx: Tx,
  staff: Person,
  request: RequestRow,
  seen: readonly { id: string; version: number }[],
): Promise<void> {
  const items = await itemsOf(tx.db, [request.id]);
  const accepted = new Set<ItemRow>();
  for (const { id, version } of seen) {
    const item = items.find((one) => one.id === id);
    if (!item) throw notFound();
    if (item.state === 'accepted') continue;
    requireAsSeen(item, version);
    accepted.add(item);
  }
  if (accepted.size === 0) return;
  requireLive(request);

  for (const item of accepted) await updateItem(tx, item, { state: 'accepted', sealedReason: null });
  await keepUploads(
    tx,
    request,
    [...accepted].map(({ id }) => id),
  );
  await followItems(tx, request);
  const details = [...accepted].map(({ label, state }) =>
    isItemMissing(state) ? `${label} (with nothing new sent through the portal)` : label,
  );
  await recordDeed(tx, staff, request, { type: 'accepted', details });
}

export async function returnItem(
  tx: Tx,
  staff: Person,
  { item, request }: PlacedItem,
  { reason, version }: { reason: string; version: number },
): Promise<void> {
  requireLive(request);
  requireAsSeen(item, version);
  if (isItemMissing(item.state))
    throw new ApiError('conflict', 'The client has not sent this, so it cannot be returned.');

  const sealedReason = tx.keys.seal('checklists', item.id, reason);
  await updateItem(tx, item, { state: 'returned', sealedReason, isAnswerReturned: 1 });
  await tx.db
    .updateTable('requestUploads')
    .set({ isReturned: 1 })
    .where('itemId', '=', item.id)
    .where((eb) =>
      eb.exists(
        eb.selectFrom('documents').select('id').whereRef('id', '=', 'documentId').where('state', '=', 'done'),
      ),
    )
    .execute();
  // Someone who sent everything is not to be called late for what comes back after the day.
  if (request.missingCount === 0) {
    const standing = request.wantedBy > tx.today ? request.wantedBy : null;
    await updateRequest(tx, request, {
      askedOn: tx.today,
      wantedBy: recordsWantedBy(tx.today, request.deadline, standing),
    });
  }
  await followItems(tx, request);
  await recordDeed(tx, staff, request, { type: 'returned', details: [item.label, `Reason: ${reason}`] });
  const { id, entityId } = request;
  await notify(tx, { clientsOf: entityId }, { type: 'returns', entityId, ids: [id] });
}
