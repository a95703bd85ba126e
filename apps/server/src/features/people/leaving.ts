import type { User } from '@portal/contract';
import { ERASED_NAME } from '@portal/domain';
import { type AuditEntry, audit } from '../../core/audit';
import { ApiError } from '../../core/errors';
import { fold } from '../../core/search';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';

async function update(
  tx: Tx,
  { id, firmId }: User,
  action: AuditEntry['action'],
  columns: Partial<Row<'users'>>,
): Promise<void> {
  await tx.db.updateTable('users').set(columns).where('id', '=', id).execute();
  await audit(tx, { action, firmId, subjectId: id });
  tx.notices.push({ event: { topic: 'people' }, staffOf: firmId });
}

/** An admin who has only been invited does not count. Transactions run one at a time, so two cannot both pass. */
async function requireAnotherAdmin(tx: Tx, leaver: User): Promise<void> {
  if (leaver.role !== 'admin') return;
  const message = `${leaver.name} is the firm’s last admin. Invite another, and wait for them to join.`;
  await tx.db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select('id')
    .where('firmId', '=', leaver.firmId)
    .where('role', '=', 'admin')
    .where('leftAt', 'is', null)
    .where('id', '!=', leaver.id)
    .executeTakeFirstOrThrow(() => new ApiError('conflict', message));
}

export async function markDeactivated(tx: Tx, person: User): Promise<void> {
  await requireAnotherAdmin(tx, person);
  await update(tx, person, 'person.deactivated', { leftAt: tx.now.toISOString() });
}

export function markReactivated(tx: Tx, person: User): Promise<void> {
  return update(tx, person, 'person.reactivated', { leftAt: null });
}

/** The name stays, so that what they signed, uploaded and were billed is still theirs. */
export async function markDeleted(tx: Tx, person: User): Promise<void> {
  await requireAnotherAdmin(tx, person);
  const now = tx.now.toISOString();
  const columns = { leftAt: now, deletedAt: now, email: person.id, searchText: fold(person.name) };
  await update(tx, person, 'person.deleted', columns);
}

export function anonymisePerson(tx: Tx, person: User): Promise<void> {
  return update(tx, person, 'person.anonymised', { name: ERASED_NAME, sortName: '', searchText: '' });
}
