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

export async function revokeCalendarFeed(tx: Tx, owner: Owner): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('calendarFeeds')
    .where('userId', '=', owner.id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await recordChange(tx, owner, 'stopped');
}

/** Resolves to the token, of which only a hash is kept. */
export async function renewCalendarFeed(tx: Tx, owner: Owner): Promise<string> {
  const token = randomToken();
  await revokeCalendarFeed(tx, owner);
  await tx.db
    .insertInto('calendarFeeds')
    .values({
      userId: owner.id,
      tokenHash: tx.keys.hash('storedSecrets', token),
      createdAt: tx.now.toISOString(),
    })
    .execute();
  await recordChange(tx, owner, 'made');
  return token;
}
