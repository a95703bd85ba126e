import type { Tx } from '../../core/transaction';
import { removeFiles } from '../documents';

/** What they wrote stays in the firm's records. */
export async function leaveThreads({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('threadMembers').where('userId', '=', userId).execute();
}

/** Removes an entity's threads with their files, and all that it has in the inbox. */
export async function eraseThreads(tx: Tx, entityId: string): Promise<void> {
  const { db } = tx;
  const ids = db.selectFrom('threads').select('id').where('entityId', '=', entityId);
  const posts = await db
    .deleteFrom('threadPosts')
    .where('threadId', 'in', ids)
    .returning('storageKey')
    .execute();
  await db.deleteFrom('threadMembers').where('threadId', 'in', ids).execute();
  await db.deleteFrom('threads').where('entityId', '=', entityId).execute();
  await db.deleteFrom('inboxItems').where('entityId', '=', entityId).execute();
  await removeFiles(
    tx,
    posts.flatMap(({ storageKey }) => storageKey ?? []),
  );
}
