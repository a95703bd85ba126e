import { isIdentityCategory, isStaff } from '@portal/domain';
import { addToInbox } from '../../core/inbox';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { DocumentRow, Person } from './rows';

function isSharedReport({ category, isFirmOnly, state }: DocumentRow): boolean {
  return category === 'report' && !isFirmOnly && state === 'done';
}

/** Tells an entity's clients of a report that they can now open, and could not before. */
export async function tellOfReport(tx: Tx, before: DocumentRow, after: DocumentRow): Promise<void> {
  const { id, entityId } = after;
  if (!isSharedReport(after) || (isSharedReport(before) && before.entityId === entityId)) return;
  await notify(tx, { clientsOf: entityId }, { type: 'reports', entityId, ids: [id] });
}

/** Staff hear of ID when it is submitted, not as each side of it arrives. */
export async function tellOfUpload(
  tx: Tx,
  owner: Person,
  before: DocumentRow,
  after: DocumentRow,
): Promise<void> {
  if (before.state === 'done' || isIdentityCategory(after.category)) return;
  if (isStaff(owner.role)) return tellOfReport(tx, before, after);
  const { id, entityId } = after;
  await addToInbox(tx, { kind: 'upload', entityId, subjectId: id, fromId: owner.userId });
  await notify(tx, { staffFor: entityId }, { type: 'uploads', entityId, ids: [id] });
}
