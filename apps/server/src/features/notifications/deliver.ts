import { type NotificationChannel, notificationKindsFor } from '@portal/domain';
import { mutedKinds, reachablePeople } from '../../core/audience';
import { ADDRESS_LINE, type ChasingEntry } from '../../core/chasing-log';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { messageOf } from '../../core/errors';
import { dropMessage, type Outcome } from '../../core/sent-log';
import { giveWay } from '../../core/slices';
import type { Addressed, Send } from './channels';
import { type Claimed, claimDue, settle } from './queue';
import { putIntoWords } from './wording';

async function address({ db, clock }: Dependencies, { message, news }: Claimed): Promise<Addressed | null> {
  const now = clock.now();
  const reader = await reachablePeople(db, now)
    .innerJoin('firms', 'firms.id', 'users.firmId')
    .select(['users.id as userId', 'users.firmId', 'role', 'users.name', 'email', 'firms.name as firmName'])
    .where('users.id', '=', message.userId)
    .executeTakeFirst();
  if (!reader) return null;
  const muted = await mutedKinds(db, reader.userId, message.channel);
  const wanted = notificationKindsFor(reader.role).filter((kind) => !muted.includes(kind));
  const wording = await putIntoWords(
    { db, now, today: todayAt(now), reader, wants: (kind) => wanted.includes(kind) },
    news,
  );
  return wording && { message, reader, wording };
}

function chasingEntries({ message, reader, wording }: Addressed): ChasingEntry[] {
  const { chasing: type, subject, push } = wording;
  const items: { obligationId?: string | null; points?: string[] }[] = wording.items ?? [wording];
  const { channel, userId: personId } = message;
  return items.flatMap(({ obligationId, points = [] }) => {
    if (!type || !obligationId) return [];
    // A message about several things may name another business, which has no place in this one's proof.
    const words = items.length > 1 ? [] : [channel === 'email' ? `Subject: ${subject}` : `Text: ${push}`];
    const details =
      channel === 'email'
        ? [ADDRESS_LINE + reader.email, ...words, ...points.map((point) => `Named: ${point}`)]
        : words;
    return { obligationId, type, personId, channel, details };
  });
}

async function deliver(deps: Dependencies, send: Send, claimed: Claimed): Promise<void> {
  const { message } = claimed;
  const addressed = await address(deps, claimed);
  const outcome =
    addressed &&
    (await send(addressed).catch((error: unknown): Outcome => {
      deps.log.warn(`Message ${message.id} could not be sent by ${message.channel}: ${messageOf(error)}`);
      return { state: 'waiting', problem: 'unreachable' };
    }));
  if (!outcome) return dropMessage(deps.db, message.id);
  const title = message.channel === 'push' ? addressed.wording.push : addressed.wording.subject;
  await settle(deps, message, {
    ...outcome,
    chasing: chasingEntries(addressed),
    sealedTitle: deps.keys.seal('notifications', message.id, title),
  });
}

/** Works until nothing is due, or the server is stopping. */
export async function deliverDue(
  deps: Dependencies,
  channel: NotificationChannel,
  send: Send,
): Promise<void> {
  while (deps.onCommit) {
    const batch = await claimDue(deps, channel);
    if (batch.length === 0) return;
    await Promise.all(
      batch.map((claimed) =>
        deliver(deps, send, claimed).catch((error: unknown) => deps.log.error('Sending a message', error)),
      ),
    );
    await giveWay();
  }
}
