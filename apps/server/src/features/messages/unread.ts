import type { Tx } from '../../core/transaction';
import type { Person } from '../documents';
import { requirePost } from './rows';

/** Counts afresh what others have posted since each member last read. With no `userId`, for every member. */
export async function recountUnread({ db }: Tx, threadId: string, userId?: string): Promise<void> {
  await db
    .updateTable('threadMembers')
    .set((members) => ({
      unreadCount: members
        .selectFrom('threadPosts')
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where('threadPosts.threadId', '=', threadId)
        .whereRef('sequence', '>', 'threadMembers.readSequence')
        .whereRef('authorId', '!=', 'threadMembers.userId')
        .where('sealedContent', 'is not', null)
        .where((eb) => eb('isNote', '=', 0).or('threadMembers.linkedEntityId', 'is', null)),
    }))
    .where((eb) => eb.and(userId ? { threadId, userId } : { threadId }))
    .execute();
}

/** Only ever moves forward, so a slower device cannot make posts unread again. */
export async function markRead(tx: Tx, person: Person, threadId: string, postId: string): Promise<void> {
  const { userId } = person;
  const { post } = await requirePost(tx.db, person, { threadId, postId });
  await tx.db
    .updateTable('threadMembers')
    .set({ readSequence: post.sequence })
    .where((eb) => eb.and({ threadId, userId }))
    .where('readSequence', '<', post.sequence)
    .execute();
  await recountUnread(tx, threadId, userId);
  tx.notices.push({ event: { topic: 'messages' }, userIds: [userId] });
}
