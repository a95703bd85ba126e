import type { ThreadPost } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type AuditEntry, audit } from '../../core/audit';
import { notFound } from '../../core/errors';
import type { Keys } from '../../core/keys';
import { invalidCursor } from '../../core/paging';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import type { Person } from '../documents';

export type ThreadRow = Row<'threads'>;
export type PostRow = Row<'threadPosts'>;
export type PostContent = Pick<ThreadPost, 'text' | 'file'>;
export type Reader = Pick<Tx, 'db' | 'keys'>;

export function threadIdsOf(db: Database, userId: string) {
  return db.selectFrom('threadMembers').select('threadId').where('userId', '=', userId);
}

/**
 * The access rule, for every thread or for one. A client's membership is deleted with their link to the
 * entity, so it proves both.
 */
export function threadsFor(db: Database, { userId, firmId, role }: Person, threadId?: string) {
  const all = db.selectFrom('threads');
  const threads = threadId ? all.where('threads.id', '=', threadId) : all;
  if (isStaff(role)) return threads.where('threads.firmId', '=', firmId);
  const joined = threadIdsOf(db, userId);
  return threads
    .where('threads.id', 'in', threadId ? joined.where('threadId', '=', threadId) : joined)
    .where('threads.isInternal', '=', 0);
}

export function requireThread(db: Database, person: Person, threadId: string): Promise<ThreadRow> {
  return threadsFor(db, person, threadId).selectAll().executeTakeFirstOrThrow(notFound);
}

/** For a client there are no notes. The caller checks access to the thread. */
export function postsFor(db: Database, { role }: Person) {
  return db.selectFrom('threadPosts').$if(!isStaff(role), (posts) => posts.where('isNote', '=', 0));
}

export async function requirePost(
  db: Database,
  person: Person,
  { threadId, postId }: { threadId: string; postId: string },
): Promise<{ thread: ThreadRow; post: PostRow }> {
  const thread = await requireThread(db, person, threadId);
  const post = await postsFor(db, person)
    .selectAll()
    .where((eb) => eb.and({ id: postId, threadId }))
    .executeTakeFirstOrThrow(notFound);
  return { thread, post };
}

/** A cursor is a post's id, since a sequence would show how much else has been written. */
export async function sequenceAt(db: Database, person: Person, cursor: string): Promise<number> {
  if (!/^[\w-]+$/.test(cursor)) throw invalidCursor();
  const post = await postsFor(db, person)
    .select(['threadId', 'sequence'])
    .where('id', '=', cursor)
    .executeTakeFirstOrThrow(invalidCursor);
  await threadsFor(db, person, post.threadId).select('id').executeTakeFirstOrThrow(invalidCursor);
  return post.sequence;
}

export function contentOf(
  keys: Keys,
  { id, sealedContent }: Pick<PostRow, 'id' | 'sealedContent'>,
): PostContent | null {
  return sealedContent ? JSON.parse(keys.unseal(id, sealedContent)) : null;
}

export function toPost(keys: Keys, row: PostRow, authorName: string): ThreadPost {
  const { id, authorId, createdAt } = row;
  const content = contentOf(keys, row);
  const { text = '', file = null } = content ?? {};
  return { id, authorId, authorName, isNote: row.isNote === 1, isRemoved: !content, text, file, createdAt };
}

/** The event names no entity, or every client of that entity would hear it. */
export function announceThread(tx: Tx, { firmId }: ThreadRow, clientIds: readonly string[]): void {
  tx.notices.push({ event: { topic: 'messages' }, staffOf: firmId, userIds: clientIds });
}

export function auditThread(
  tx: Tx,
  { id, firmId, entityId }: ThreadRow,
  action: AuditEntry['action'],
  relatedId = entityId,
): Promise<void> {
  return audit(tx, { action, firmId, subjectId: id, relatedId });
}
