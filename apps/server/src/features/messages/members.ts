import { isStaff, MAX_THREAD_MEMBERS } from '@portal/domain';
import { requireEngaged, requireEntity, requirePerson } from '../../core/access';
import { ApiError, fieldError } from '../../core/errors';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import type { Person } from '../documents';
import { announceThread, auditThread, requireThread, type ThreadRow } from './rows';
import { recountUnread } from './unread';

export type Member = Pick<Person, 'userId' | 'role'>;

export function membersOf(db: Database, threadId: string): Promise<Member[]> {
  return db
    .selectFrom('threadMembers')
    .innerJoin('users', 'users.id', 'threadMembers.userId')
    .select(['userId', 'role'])
    .where('threadId', '=', threadId)
    .where('leftAt', 'is', null)
    .execute();
}

export function clientIdsAmong(members: readonly Member[]): string[] {
  return members.filter(({ role }) => !isStaff(role)).map(({ userId }) => userId);
}

/** They start with all before `readSequence` read. One who is a member already is left as they are. */
export async function insertMembers(
  { db }: Tx,
  { id: threadId, entityId }: ThreadRow,
  members: readonly Member[],
  readSequence: number,
): Promise<void> {
  if (members.length === 0) return;
  const rows = members.map(({ userId, role }) => ({
    threadId,
    userId,
    linkedEntityId: isStaff(role) ? null : entityId,
    readSequence,
    unreadCount: 0,
  }));
  await db
    .insertInto('threadMembers')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Anyone may choose the entity's clients, and staff may choose colleagues too. */
export async function requireChoosable(
  db: Database,
  chooser: Person,
  { entityId, isInternal }: ThreadRow,
  userIds: readonly string[],
): Promise<Member[]> {
  if (userIds.length === 0) return [];
  const linked = db.selectFrom('entityClients').select('userId').where('entityId', '=', entityId);
  const chosen = await db
    .selectFrom('users')
    .select(['id as userId', 'role'])
    .where('id', 'in', userIds)
    .where('firmId', '=', chooser.firmId)
    .where('leftAt', 'is', null)
    .where((eb) =>
      eb.or([eb('id', 'in', linked), ...(isStaff(chooser.role) ? [eb('role', '!=', 'client')] : [])]),
    )
    .execute();
  if (chosen.length < new Set(userIds).size) {
    throw fieldError(
      'memberIds',
      'Someone you chose is not linked to this business, or has left.',
      'conflict',
    );
  }
  if (isInternal && clientIdsAmong(chosen).length > 0) {
    throw fieldError('memberIds', 'This thread is for staff only, so a client cannot be in it.', 'conflict');
  }
  return chosen;
}

export async function addMember(tx: Tx, staff: Person, threadId: string, userId: string): Promise<void> {
  const thread = await requireThread(tx.db, staff, threadId);
  requireEngaged(await requireEntity(tx.db, staff, thread.entityId));
  const added = await requireChoosable(tx.db, staff, thread, [userId]);
  const members = await membersOf(tx.db, threadId);
  if (members.some((member) => member.userId === userId)) return;
  if (members.length >= MAX_THREAD_MEMBERS) {
    throw new ApiError('conflict', `A thread can have up to ${MAX_THREAD_MEMBERS} people in it.`);
  }
  await insertMembers(tx, thread, added, 0);
  await recountUnread(tx, threadId, userId);
  await auditThread(tx, thread, 'thread.member_added', userId);
  announceThread(tx, thread, clientIdsAmong(added).length > 0 ? clientIdsAmong([...members, ...added]) : []);
  await notify(tx, [userId], { type: 'threads', entityId: thread.entityId, ids: [threadId] });
}

export async function removeMember(tx: Tx, staff: Person, threadId: string, userId: string): Promise<void> {
  const thread = await requireThread(tx.db, staff, threadId);
  const { role } = await requirePerson(tx.db, staff.firmId, userId);
  const members = await membersOf(tx.db, threadId);
  const removed = await tx.db
    .deleteFrom('threadMembers')
    .where((eb) => eb.and({ threadId, userId }))
    .returning('userId')
    .executeTakeFirst();
  if (!removed) return;
  await auditThread(tx, thread, 'thread.member_removed', userId);
  announceThread(tx, thread, isStaff(role) ? [] : clientIdsAmong(members));
}
