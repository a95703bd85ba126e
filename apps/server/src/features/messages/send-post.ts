import type { ThreadPost } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { requireEngaged, requireEntity, requirePerson } from '../../core/access';
import { staffFor } from '../../core/audience';
import { ApiError, notFound } from '../../core/errors';
import { addToInbox, clearFromInbox } from '../../core/inbox';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { type Person, removeFiles } from '../documents';
import { clientIdsAmong, insertMembers, type Member, membersOf } from './members';
import {
  announceThread,
  auditThread,
  type PostContent,
  type PostRow,
  type Reader,
  requirePost,
  requireThread,
  type ThreadRow,
  toPost,
} from './rows';
import { recountUnread } from './unread';

export interface PostPlace {
  threadId: string;
  postId: string;
  isNote: boolean;
}

interface Opening {
  thread: ThreadRow;
  entity: Row<'entities'>;
  /** The post itself, if it has arrived before. */
  earlier?: PostRow;
}

export async function requireOpening(db: Database, author: Person, place: PostPlace): Promise<Opening> {
  const thread = await requireThread(db, author, place.threadId);
  if (place.isNote && !isStaff(author.role)) throw new ApiError('forbidden', 'Only staff can leave a note.');
  const entity = await requireEntity(db, author, thread.entityId);
  const earlier = await db
    .selectFrom('threadPosts')
    .selectAll()
    .where('id', '=', place.postId)
    .executeTakeFirst();
  if (!earlier) return { thread, entity: requireEngaged(entity) };
  if (earlier.threadId !== thread.id || earlier.authorId !== author.userId) throw notFound();
  return { thread, entity, earlier };
}

/** Staff join by writing. A client's message brings in their accountant, or the admins if nobody else would hear it. */
async function joiners(
  tx: Tx,
  author: Person,
  entity: Row<'entities'>,
  members: Member[],
): Promise<Member[]> {
  const isMember = (userId: string): boolean => members.some((member) => member.userId === userId);
  if (isStaff(author.role)) return isMember(author.userId) ? [] : [author];
  const isLookedAfter = entity.accountantId
    ? isMember(entity.accountantId)
    : members.some(({ role }) => isStaff(role));
  if (isLookedAfter) return [];
  const staffIds = await staffFor(tx.db, tx.now, entity.id);
  return staffIds.filter((userId) => !isMember(userId)).map((userId) => ({ userId, role: 'accountant' }));
}

async function tellMembers(
  tx: Tx,
  author: Person,
  { thread, entity }: Opening,
  post: PostRow,
): Promise<void> {
  const members = await membersOf(tx.db, thread.id);
  const joining = await joiners(tx, author, entity, members);
  await insertMembers(tx, thread, joining, post.sequence - 1);
  const readers = [...members, ...joining].filter(({ role }) => !post.isNote || isStaff(role));
  announceThread(tx, thread, clientIdsAmong(readers));

  const otherIds = readers.map(({ userId }) => userId).filter((userId) => userId !== author.userId);
  if (otherIds.length === 0) return;
  await tx.db
    .updateTable('threadMembers')
    .set((eb) => ({ unreadCount: eb('unreadCount', '+', 1) }))
    .where('threadId', '=', thread.id)
    .where('userId', 'in', otherIds)
    .execute();
  await notify(tx, otherIds, { type: 'threads', entityId: entity.id, ids: [thread.id] });
}

export async function insertPost(
  tx: Tx,
  author: Person,
  opening: Opening,
  { postId: id, isNote: isMeantAsNote }: PostPlace,
  content: PostContent,
  stored: Pick<PostRow, 'storageKey' | 'checksum'> = { storageKey: null, checksum: null },
): Promise<PostRow> {
  const { id: threadId, entityId, isInternal } = opening.thread;
  const isNote = isMeantAsNote || isInternal === 1;
  const last = await tx.db
    .selectFrom('threadPosts')
    .select((eb) => eb.fn.max('sequence').as('sequence'))
    .executeTakeFirst();
  const sequence = (last?.sequence ?? 0) + 1;
  const post: PostRow = {
    ...stored,
    id,
    sequence,
    threadId,
    authorId: author.userId,
    isNote: isNote ? 1 : 0,
    sealedContent: tx.keys.seal('messages', id, JSON.stringify(content)),
    createdAt: tx.now.toISOString(),
  };
  await tx.db.insertInto('threadPosts').values(post).execute();
  await tx.db
    .updateTable('threads')
    .set({ lastSequence: sequence, ...(!isNote && { lastSharedSequence: sequence }) })
    .where('id', '=', threadId)
    .execute();
  await auditThread(tx, opening.thread, isNote ? 'thread.note_added' : 'thread.message_sent');
  await tellMembers(tx, author, opening, post);
  if (!isStaff(author.role)) {
    await addToInbox(tx, { kind: 'message', entityId, subjectId: threadId, fromId: author.userId });
  } else if (!isNote) {
    await clearFromInbox(tx, [threadId]);
  }
  return post;
}

export async function toOwnPost({ db, keys }: Reader, author: Person, post: PostRow): Promise<ThreadPost> {
  return toPost(keys, post, (await requirePerson(db, author.firmId, author.userId)).name);
}

export async function sendText(tx: Tx, author: Person, place: PostPlace, text: string): Promise<PostRow> {
  const opening = await requireOpening(tx.db, author, place);
  return opening.earlier ?? insertPost(tx, author, opening, place, { text, file: null });
}

/** The row stays with nothing in it, so that a late repeat cannot bring the post back. */
export async function removePost(tx: Tx, person: Person, place: Omit<PostPlace, 'isNote'>): Promise<void> {
  const { thread, post } = await requirePost(tx.db, person, place);
  if (post.authorId !== person.userId)
    throw new ApiError('forbidden', 'You can remove only your own messages.');
  if (!post.sealedContent) return;
  await tx.db
    .updateTable('threadPosts')
    .set({ sealedContent: null, storageKey: null, checksum: null })
    .where('id', '=', post.id)
    .execute();
  if (post.storageKey) await removeFiles(tx, [post.storageKey]);
  await recountUnread(tx, thread.id);
  await auditThread(tx, thread, 'thread.message_removed');
  announceThread(tx, thread, post.isNote ? [] : clientIdsAmong(await membersOf(tx.db, thread.id)));
}
