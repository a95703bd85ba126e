import { DAY_MS, timestampAfter } from './clock';
import { ApiError } from './errors';
import type { NightlyTask } from './jobs';
import type { Tx } from './transaction';

/** Longer than a client who opens the app once a year stays away. */
const KEPT_FOR_MS = 400 * DAY_MS;

const KEY_FORM = /^[\x21-\x7e]{1,200}$/;

/** Does `work` the first time that a user sends a key, and gives the same reply every later time. */
export async function replyOnce(
  tx: Tx,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  work: () => Promise<string>,
): Promise<string> {
  if (!KEY_FORM.test(key)) {
    throw new ApiError('invalid_input', 'An idempotency key is 1 to 200 plain characters, such as a UUID.');
  }
  const recordId = `${userId} ${key}`;
  const requestHash = tx.keys.hash('requests', JSON.stringify(request));
  const stored = await tx.db
    .selectFrom('storedReplies')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (stored?.requestHash === requestHash) return tx.keys.unseal(recordId, stored.sealedReply);
  if (stored)
    throw new ApiError('conflict', 'This idempotency key was already used for a different request.');

  const reply = await work();
  const sealedReply = tx.keys.seal('replies', recordId, reply);
  await tx.db
    .insertInto('storedReplies')
    .values({ userId, key, requestHash, sealedReply, createdAt: tx.now.toISOString() })
    .execute();
  return reply;
}

export const deleteOldReplies: NightlyTask = async ({ db, clock }) => {
  const keptSince = timestampAfter(clock.now(), -KEPT_FOR_MS);
  await db.deleteFrom('storedReplies').where('createdAt', '<', keptSince).execute();
};

export async function deleteRepliesOf({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('storedReplies').where('userId', '=', userId).execute();
}
