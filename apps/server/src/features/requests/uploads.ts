import type { NewDocument } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { clearFromInbox } from '../../core/inbox';
import type { Tx } from '../../core/transaction';
import { type DocumentRow, describeDocument } from '../documents';
import { answerOf } from './answer-item';
import { markSent, markTakenBack } from './change-item';
import { findItem, isLive, type Person, type PlacedItem, recordDeed } from './rows';

async function unlink(tx: Tx, documentId: string): Promise<void> {
  await tx.db.deleteFrom('requestUploads').where('documentId', '=', documentId).execute();
}

async function itemOfUpload(tx: Tx, person: Person, documentId: string): Promise<PlacedItem | undefined> {
  const upload = await tx.db
    .selectFrom('requestUploads')
    .select('itemId')
    .where('documentId', '=', documentId)
    .executeTakeFirst();
  return upload && findItem(tx.db, person, upload.itemId);
}

export async function linkUpload(tx: Tx, sender: Person, itemId: string, documentId: string): Promise<void> {
  await tx.db
    .insertInto('requestUploads')
    .values({ documentId, itemId, isByStaff: isStaff(sender.role) ? 1 : 0, isReturned: 0 })
    .onConflict((conflict) => conflict.column('documentId').doUpdateSet({ itemId }))
    .execute();
}

/** Describes a document, filed as its request says if it is for one. An item that has gone does not cost the upload. */
export async function describeUpload(
  tx: Tx,
  sender: Person,
  id: string,
  { requestItemId, ...details }: NewDocument,
): Promise<DocumentRow> {
  const isForItem = requestItemId && !details.isFirmOnly;
  const placed = isForItem ? await findItem(tx.db, sender, requestItemId) : undefined;
  if (!placed) {
    const unplaced = await describeDocument(tx, sender, id, details);
    // An earlier description may have named an item, whose readers have no right to this.
    if (unplaced.state === 'queued') await unlink(tx, id);
    return unplaced;
  }
  const { entityId, taxYear, obligationId } = placed.request;
  const filing = { title: details.title, category: placed.item.category, entityId, taxYear, obligationId };
  const row = await describeDocument(tx, sender, id, filing);
  if (row.state === 'queued') await linkUpload(tx, sender, placed.item.id, id);
  return row;
}

/** A document's content has arrived. One for a request that has ended meanwhile stays as an ordinary upload. */
export async function receiveUpload(tx: Tx, sender: Person, row: DocumentRow): Promise<void> {
  const placed = await itemOfUpload(tx, sender, row.id);
  if (!placed) return;
  if (!isLive(placed.request)) return unlink(tx, row.id);
  const { item, request } = placed;
  const appliesAfterAll = answerOf(tx, item)?.type === 'not_applicable';
  await markSent(tx, sender, placed, appliesAfterAll ? { sealedAnswer: null } : {});
  // The request's own row in the inbox stands for it.
  await clearFromInbox(tx, [row.id]);
  const details = [item.label, `File: ${row.title}`, `SHA-256: ${row.sha256}`];
  await recordDeed(tx, sender, request, { type: 'uploaded', details, documentId: row.id });
}

/** A document that is removed, refiled under another entity or hidden from clients leaves its item. */
export async function followDocument(
  tx: Tx,
  person: Person,
  before: DocumentRow,
  after: DocumentRow | null,
): Promise<void> {
  if (after?.entityId === before.entityId && !after.isFirmOnly) return;
  const placed = await itemOfUpload(tx, person, before.id);
  if (!placed) return;
  await unlink(tx, before.id);
  if (before.state !== 'done') return;
  await markTakenBack(tx, placed);
  const details = [placed.item.label, `File: ${before.title}`];
  await recordDeed(tx, person, placed.request, { type: 'upload_removed', details, documentId: before.id });
}
