import { addDays, londonInstant, REMINDER_HOURS } from '@portal/domain';
import { type News, notifyEach, REMINDER_KEY } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import { newsOf } from './queue';

/** The ids of deadlines, invoices and requests, by person. */
export type IdsFor = Map<string, string[]>;

/** What each person has been reminded of today, or is being at this moment. */
export async function remindedToday(tx: Tx, userIds: readonly string[]): Promise<IdsFor> {
  const since = londonInstant(tx.today, REMINDER_HOURS.first * 60).toISOString();
  const rows = await tx.db
    .selectFrom('messages')
    .select(['id', 'userId', 'sealedNews'])
    .where('gatherKey', '=', REMINDER_KEY)
    .where((eb) =>
      eb('triedAt', '>=', since).or(eb('attempts', '>', 0).and('runAt', '>', tx.now.toISOString())),
    )
    .where('userId', 'in', userIds)
    .execute();
  const said: IdsFor = new Map();
  for (const row of rows) {
    const news = newsOf(tx, row);
    said.set(row.userId, [...(said.get(row.userId) ?? []), ...('ids' in news ? news.ids : [])]);
  }
  return said;
}

/** Whoever is in `said` has had their one reminder, so theirs waits to join tomorrow's. */
export async function queueOncePerDay(tx: Tx, idsFor: IdsFor, said: IdsFor): Promise<void> {
  const [today, tomorrow] = [new Map<string, News>(), new Map<string, News>()];
  for (const [userId, ids] of idsFor) {
    if (ids.length > 0) (said.has(userId) ? tomorrow : today).set(userId, { type: 'reminder', ids });
  }
  await notifyEach(tx, today);
  await notifyEach(tx, tomorrow, londonInstant(addDays(tx.today, 1), 0));
}
