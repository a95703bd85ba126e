import { orderedId } from '../db/ordered-id';
import { clientsOf, reachablePeople, staffFor, staffForClient } from './audience';
import { MINUTE_MS, SECOND_MS, timestampAfter } from './clock';
import { nextMessageSequence } from './sent-log';
import type { Tx } from './transaction';

export const REMINDER_KEY = 'reminder';
const PEOPLE_AT_ONCE = 500;
const GATHER_MS = 10 * MINUTE_MS;
/** Long enough for someone who has the thread open to read it, and so not be told. */
const THREAD_PUSH_MS = 20 * SECOND_MS;

/** What happened, by id alone. It is checked and put into words when it is sent. This shape is stored. */
export type News =
  | { type: 'reminder'; ids: string[] }
  | { type: 'requests'; ids: string[] }
  | { type: 'reports' | 'uploads' | 'threads' | 'returns' | 'taxAmounts'; entityId: string; ids: string[] }
  | {
      type: 'booking';
      change: 'booked' | 'moved' | 'reassigned' | 'cancelled' | 'soon';
      bookingId: string;
      sequence: number;
    }
  | { type: 'invoice'; invoiceId: string }
  | { type: 'payment'; paymentId: string }
  | { type: 'letter'; letterId: string }
  | { type: 'signed' | 'declined'; letterId: string; signerId: string }
  | { type: 'idSubmitted' | 'idDecided'; roundId: string };

/** People by id, an entity's clients, or whoever looks after an entity or a client. */
type Audience = readonly string[] | { clientsOf: string } | { staffFor: string } | { staffForClient: string };

async function idsOf({ db, now }: Tx, audience: Audience): Promise<readonly string[]> {
  if ('clientsOf' in audience) return clientsOf(db, audience.clientsOf);
  if ('staffFor' in audience) return staffFor(db, now, audience.staffFor);
  if ('staffForClient' in audience) return staffForClient(db, now, audience.staffForClient);
  return audience;
}

function gatherKeyOf(news: News): string | null {
  if (news.type === 'reminder') return REMINDER_KEY;
  if (news.type === 'requests') return news.type;
  return 'entityId' in news ? `${news.type} ${news.entityId}` : null;
}

function waitMsFor(news: News, isPush: boolean): number {
  if (news.type === 'threads' && isPush) return THREAD_PUSH_MS;
  return 'entityId' in news ? GATHER_MS : 0;
}

async function queueFor(
  tx: Tx,
  userIds: string[],
  newsFor: ReadonlyMap<string, News>,
  from: Date,
): Promise<void> {
  const devices = await reachablePeople(tx.db, tx.now)
    .leftJoin('pushDevices', 'pushDevices.userId', 'users.id')
    .select(['users.id as userId', 'users.firmId', 'pushDevices.tokenHash'])
    .where('users.id', 'in', userIds)
    .execute();
  const inboxes = new Map(devices.map((device) => [device.userId, { ...device, tokenHash: null }]));
  const firstSequence = await nextMessageSequence(tx.db);

  const rows = [...inboxes.values(), ...devices.filter(({ tokenHash }) => tokenHash)].flatMap((to, index) => {
    const news = newsFor.get(to.userId);
    // A change to a consultation is mailed with its calendar invitation.
    if (!news || (!to.tokenHash && news.type === 'booking' && news.change !== 'soon')) return [];
    const id = orderedId();
    return {
      ...to,
      id,
      sequence: firstSequence + index,
      channel: to.tokenHash ? 'push' : 'email',
      gatherKey: gatherKeyOf(news),
      sealedNews: tx.keys.seal('notifications', id, JSON.stringify(news)),
      state: 'waiting',
      isFlagged: 0,
      attempts: 0,
      runAt: timestampAfter(from, waitMsFor(news, to.tokenHash !== null)),
      createdAt: tx.now.toISOString(),
    } as const;
  });
  if (rows.length > 0) await tx.db.insertInto('messages').values(rows).execute();
}

/** Queues an e-mail to each person and a push to each of their devices, to go no sooner than `from`. */
export async function notifyEach(tx: Tx, newsFor: ReadonlyMap<string, News>, from = tx.now): Promise<void> {
  const userIds = [...newsFor.keys()].filter((id) => id !== tx.actorId);
  while (userIds.length > 0) await queueFor(tx, userIds.splice(0, PEOPLE_AT_ONCE), newsFor, from);
}

/** Tells people by e-mail and push once the transaction has committed. Whoever is acting is left out. */
export async function notify(tx: Tx, audience: Audience, news: News): Promise<void> {
  if (tx.isQuiet) return;
  await notifyEach(tx, new Map((await idsOf(tx, audience)).map((id) => [id, news])));
}
