import { audit } from '../../core/audit';
import { randomToken } from '../../core/cipher';
import type { Tx } from '../../core/transaction';

interface Owner {
  id: string;
  firmId: string;
}

async function recordChange(tx: Tx, { id, firmId }: Owner, event: 'made' | 'stopped'): Promise<void> {
  await audit(tx, { action: `calendar_link.${event}`, firmId, subjectId: id });
  tx.notices.push({ event: { topic: 'account' }, userIds: [id] });
}

/** Any link, or only one made by `sessionId`, or one not made by `keptId`. False if there was none. */
export async function revokeCalendarFeed(
  tx: Tx,
  owner: Owner,
  { sessionId, keptId = '' }: { sessionId?: string; keptId?: string } = {},
): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('calendarFeeds')
    .where((eb) => eb.and({ userId: owner.id, sessionId }))
    .where('sessionId', '!=', keptId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await recordChange(tx, owner, 'stopped');
  return numDeletedRows > 0;
}

/** Resolves to the token, of which only a hash is kept. */
export async function renewCalendarFeed(tx: Tx, owner: Owner, sessionId: string): Promise<string> {
  const token = randomToken();
  await revokeCalendarFeed(tx, owner);
  await tx.db
    .insertInto('calendarFeeds')
    .values({
      userId: owner.id,
      sessionId,
      tokenHash: tx.keys.hash('storedSecrets', token),
      createdAt: tx.now.toISOString(),
    })
    .execute();
  await recordChange(tx, owner, 'made');
  return token;
}
