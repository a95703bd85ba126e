import type { OutputOf, Page, ParsedInput, Routes, Thread } from '@portal/contract';
import { isStaff, postPreview } from '@portal/domain';
import { notFound } from '../../core/errors';
import { compileOnce } from '../../db/compile-once';
import type { Database } from '../../db/schema';
import type { Person } from '../documents';
import {
  contentOf,
  postsFor,
  type Reader,
  requireThread,
  sequenceAt,
  threadIdsOf,
  threadsFor,
  toPost,
} from './rows';

type Filters = ParsedInput<Routes['listThreads']>['query'];

function lastSequenceFor({ role }: Person): 'threads.lastSequence' | 'threads.lastSharedSequence' {
  return isStaff(role) ? 'threads.lastSequence' : 'threads.lastSharedSequence';
}

function summaries(db: Database, person: Person, threadId?: string) {
  return threadsFor(db, person, threadId)
    .innerJoin('entities', 'entities.id', 'threads.entityId')
    .innerJoin('threadPosts', 'threadPosts.sequence', lastSequenceFor(person))
    .innerJoin('users', 'users.id', 'threadPosts.authorId')
    .select(['threads.id', 'threads.entityId', 'obligationId', 'isInternal', 'sealedSubject'])
    .select(['entities.name as entityName', 'entities.kind as entityKind', 'entities.endedOn'])
    .select(['threadPosts.id as postId', 'authorId', 'users.name as authorName', 'isNote', 'sealedContent'])
    .select('threadPosts.createdAt as at');
}

type Summary = Awaited<ReturnType<ReturnType<typeof summaries>['execute']>>[number];

async function toThreads({ db, keys }: Reader, person: Person, rows: Summary[]): Promise<Thread[]> {
  if (rows.length === 0) return [];
  const threadIds = rows.map(({ id }) => id);
  const members = await db
    .selectFrom('threadMembers')
    .innerJoin('users', 'users.id', 'threadMembers.userId')
    .select(['threadId', 'users.id', 'name', 'role', 'unreadCount'])
    .where('threadId', 'in', threadIds)
    .where('leftAt', 'is', null)
    // Writing a note makes a member, so the staff among them would give notes away.
    .$if(!isStaff(person.role), (query) => query.where('role', '=', 'client'))
    .orderBy('sortName')
    .execute();

  return rows.map((row) => {
    const { id, entityId, entityName, entityKind, obligationId, authorId, authorName, at } = row;
    const own = members.filter(({ threadId }) => threadId === id);
    const preview = postPreview(contentOf(keys, { id: row.postId, sealedContent: row.sealedContent }));
    return {
      id,
      entityId,
      entityName,
      entityKind,
      obligationId,
      subject: keys.unseal(id, row.sealedSubject),
      isInternal: row.isInternal === 1,
      isClosed: row.endedOn !== null,
      members: own.map((member) => ({ id: member.id, name: member.name, isStaff: isStaff(member.role) })),
      unreadCount: own.find((member) => member.id === person.userId)?.unreadCount ?? 0,
      last: { authorId, authorName, isNote: row.isNote === 1, preview, at },
    };
  });
}

export async function getThread(reader: Reader, person: Person, threadId: string): Promise<Thread> {
  const rows = await summaries(reader.db, person, threadId).execute();
  const [thread] = await toThreads(reader, person, rows);
  if (!thread) throw notFound();
  return thread;
}

export async function listThreads(reader: Reader, person: Person, filters: Filters): Promise<Page<Thread>> {
  const { db } = reader;
  const { entityId, obligationId, only, cursor, limit } = filters;
  const order = lastSequenceFor(person);
  const mine = threadIdsOf(db, person.userId);
  let query = summaries(db, person);
  if (entityId) query = query.where('threads.entityId', '=', entityId);
  if (obligationId) query = query.where('obligationId', '=', obligationId);
  if (only === 'unread') query = query.where('threads.id', 'in', mine.where('unreadCount', '>', 0));
  // Staff are in thousands, so this walks the latest threads and stops when the page is full.
  if (only === 'mine')
    query = query.where((eb) =>
      eb.exists(mine.where('threadId', '=', eb.ref('threads.id').$castTo<string>())),
    );
  if (cursor) query = query.where(order, '<', await sequenceAt(db, person, cursor));
  const rows = await query
    .orderBy(order, 'desc')
    .limit(limit + 1)
    .execute();
  return {
    items: await toThreads(reader, person, rows.slice(0, limit)),
    nextCursor: rows.length > limit ? (rows[limit - 1]?.postId ?? null) : null,
  };
}

export async function listPosts(
  { db, keys }: Reader,
  person: Person,
  threadId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<OutputOf<'listPosts'>> {
  const { entityId } = await requireThread(db, person, threadId);
  let query = postsFor(db, person)
    .innerJoin('users', 'users.id', 'threadPosts.authorId')
    .selectAll('threadPosts')
    .select('users.name')
    .where('threadId', '=', threadId);
  if (cursor) query = query.where('sequence', '<', await sequenceAt(db, person, cursor));
  const rows = await query
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map((row) => toPost(keys, row, row.name));
  return { entityId, items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

const selectUnread = compileOnce((db, userId: string) =>
  db
    .selectFrom('threadMembers')
    .select((eb) => eb.fn.sum('unreadCount').as('count'))
    .where('userId', '=', userId)
    .where((eb) => eb('unreadCount', '>', eb.lit(0))),
);

export async function countUnread(db: Database, userId: string): Promise<number> {
  return Number((await selectUnread(db, userId))[0]?.count ?? 0);
}
