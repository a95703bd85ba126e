import type { NewThread } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { requireEngaged, requireEntity } from '../../core/access';
import { ApiError, fieldError, notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Person } from '../documents';
import { clientIdsAmong, insertMembers, requireChoosable } from './members';
import { auditThread, type ThreadRow } from './rows';
import { insertPost } from './send-post';

/** A deadline that went while the phone was offline must not cost the message, so it is then left out. */
async function standingObligationId(
  { db }: Tx,
  { entityId, obligationId }: NewThread,
): Promise<string | null> {
  if (!obligationId) return null;
  const found = await db
    .selectFrom('obligations')
    .select('id')
    .where((eb) => eb.and({ id: obligationId, entityId, deletedAt: null }))
    .executeTakeFirst();
  return found?.id ?? null;
}

export async function startThread(tx: Tx, author: Person, id: string, details: NewThread): Promise<void> {
  const { entityId, subject, text, memberIds, isInternal } = details;
  const entity = await requireEntity(tx.db, author, entityId);
  const first = await tx.db
    .selectFrom('threadPosts')
    .select('authorId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (first?.authorId === author.userId) return;
  if (first) throw notFound();
  requireEngaged(entity);
  if (isInternal && !isStaff(author.role)) throw new ApiError('forbidden', 'Only staff can leave a note.');

  const thread: ThreadRow = {
    id,
    firmId: entity.firmId,
    entityId,
    obligationId: await standingObligationId(tx, details),
    isInternal: isInternal ? 1 : 0,
    sealedSubject: tx.keys.seal('messages', id, subject),
    lastSequence: 0,
    lastSharedSequence: 0,
    createdAt: tx.now.toISOString(),
  };
  const otherIds = memberIds.filter((userId) => userId !== author.userId);
  const members = [author, ...(await requireChoosable(tx.db, author, thread, otherIds))];
  if (!isInternal && clientIdsAmong(members).length === 0) {
    throw fieldError('memberIds', 'Choose at least one client to write to.');
  }
  await tx.db.insertInto('threads').values(thread).execute();
  await insertMembers(tx, thread, members, 0);
  await auditThread(tx, thread, 'thread.started');
  await insertPost(
    tx,
    author,
    { thread, entity },
    { threadId: id, postId: id, isNote: false },
    { text, file: null },
  );
}
