import { counted, isStaff } from '@portal/domain';
import { findVisible, forWhom, type Reading, type Worded } from './wording';

/** Says only that something is unread. The words, the subject and the writer stay in the portal. */
export async function wordThreads(reading: Reading, news: { entityId: string; ids: string[] }): Worded {
  const { db, reader } = reading;
  const entity = await findVisible(reading, news.entityId);
  if (!entity || !reading.wants('messages')) return null;
  const unread = await db
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadMembers.threadId')
    .innerJoin('entities', 'entities.id', 'threads.entityId')
    .select(['threadId', 'unreadCount'])
    .where('threadId', 'in', news.ids)
    .where('userId', '=', reader.userId)
    .where('unreadCount', '>', 0)
    .where('endedOn', 'is', null)
    .execute();
  const [first] = unread;
  if (!first) return null;
  const count = unread.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
  const tally =
    counted(count, 'new message') + (isStaff(reader.role) ? ` about ${entity.name}` : forWhom(entity));
  const list = isStaff(reader.role) ? '/staff/messages' : '/messages';
  return {
    subject: tally,
    push: `You have ${tally}.`,
    paragraphs: [
      `You have ${tally}.`,
      'Messages are kept private in the portal, so please read and reply there.',
    ],
    action: count === 1 ? 'Read it' : 'Read them',
    path: unread.length === 1 ? `${list}/${first.threadId}` : list,
  };
}
