import { londonInstant, type NotificationChannel, REMINDER_HOURS, REMINDERS_STOP_HOUR } from '@portal/domain';
import { DAY_MS, MINUTE_MS, timestampAfter, todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { backOffMs } from '../../core/jobs';
import { type News, REMINDER_KEY } from '../../core/notify';
import { type MessageRow, type Outcome, recordOutcome } from '../../core/sent-log';
import { type Tx, transact } from '../../core/transaction';

const AT_ONCE = 5;
/** A message whose process died is taken up again after this long. */
const LEASE_MS = 2 * MINUTE_MS;
const TRY_FOR_MS = 3 * DAY_MS;
const MAX_GATHERED = 2000;

export interface Claimed {
  message: MessageRow;
  news: News;
}

export function newsOf({ keys }: Tx, { id, sealedNews }: Pick<MessageRow, 'id' | 'sealedNews'>): News {
  return JSON.parse(keys.unseal(id, sealedNews ?? ''));
}

/** An earlier reminder waits for today's to be queued, so that the two go as one. None goes at night. */
function dueMessages(db: Tx['db'], now: Date, channel: NotificationChannel): Promise<MessageRow[]> {
  const today = todayAt(now);
  const isDaytime = now < londonInstant(today, REMINDERS_STOP_HOUR * 60);
  const morning = londonInstant(today, REMINDER_HOURS.first * 60).toISOString();
  const queuedToday = db.selectFrom('reminderSchedules').select('firmId').where('lastRunOn', '=', today);
  return db
    .selectFrom('messages')
    .selectAll()
    .where('channel', '=', channel)
    .where('runAt', '<=', now.toISOString())
    .where((eb) =>
      eb.or([
        eb('gatherKey', 'is', null),
        eb('gatherKey', '!=', REMINDER_KEY),
        ...(isDaytime ? [eb('firmId', 'in', queuedToday), eb('createdAt', '>=', morning)] : []),
      ]),
    )
    .orderBy('runAt')
    .orderBy('sequence')
    .limit(AT_ONCE)
    .execute();
}

/** Folds the other waiting messages of the same key into this one. */
async function gather(tx: Tx, message: MessageRow): Promise<Claimed> {
  const news = newsOf(tx, message);
  if (!('ids' in news)) return { message, news };
  const { id, userId, gatherKey, tokenHash } = message;
  const alike = tx.db
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and({ userId, gatherKey, tokenHash }))
    .where('runAt', 'is not', null)
    .where('id', '!=', id)
    .limit(MAX_GATHERED);
  const others = await tx.db
    .deleteFrom('messages')
    .where('id', 'in', alike)
    .returning(['id', 'sealedNews'])
    .execute();
  const ids = [news, ...others.map((other) => newsOf(tx, other))].flatMap((one) =>
    'ids' in one ? one.ids : [],
  );
  return { message, news: { ...news, ids: [...new Set(ids)] } };
}

/** The next few that are due. Empty when there are none. */
export async function claimDue(deps: Dependencies, channel: NotificationChannel): Promise<Claimed[]> {
  if ((await dueMessages(deps.db, deps.clock.now(), channel)).length === 0) return [];
  return transact(deps, null, async (tx) => {
    const due = await dueMessages(tx.db, tx.now, channel);
    const keyOf = ({ id, userId, tokenHash, gatherKey }: MessageRow): string =>
      `${userId} ${tokenHash} ${gatherKey ?? id}`;
    const firsts = due.filter((row) => due.find((other) => keyOf(other) === keyOf(row)) === row);
    const claimed: Claimed[] = [];
    for (const row of firsts) {
      const { message, news } = await gather(tx, { ...row, attempts: row.attempts + 1 });
      await tx.db
        .updateTable('messages')
        .set({
          attempts: message.attempts,
          runAt: timestampAfter(tx.now, LEASE_MS),
          sealedNews: tx.keys.seal('notifications', message.id, JSON.stringify(news)),
        })
        .where('id', '=', message.id)
        .execute();
      claimed.push({ message, news });
    }
    return claimed;
  });
}

/** One that is still waiting goes back in the queue at a growing gap, until it is three days old. */
export function settle(deps: Dependencies, message: MessageRow, outcome: Outcome): Promise<void> {
  if (outcome.state !== 'waiting') return recordOutcome(deps, message.id, outcome);
  const now = deps.clock.now();
  const isTooOld = now.getTime() - Date.parse(message.createdAt) >= TRY_FOR_MS;
  const next = isTooOld
    ? { state: 'failed' as const }
    : { runAt: timestampAfter(now, backOffMs(message.attempts)) };
  return recordOutcome(deps, message.id, { ...outcome, ...next });
}
