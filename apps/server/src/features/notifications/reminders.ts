import {
  addDays,
  type CalendarDate,
  daysToRemindFor,
  dueDatesToRemind,
  isChasingDay,
  londonInstant,
  pence,
  REMINDERS_STOP_HOUR,
} from '@portal/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { HOUR_MS, timestampAfter, todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notify } from '../../core/notify';
import { type Tx, transact } from '../../core/transaction';
import type { Database, Row, Schema } from '../../db/schema';
import { openObligations } from '../obligations';
import { chasingDatesOf, requestRows, stillWanting } from '../requests/rows';
import { type IdsFor, queueOncePerDay, remindedToday } from './daily-reminder';
import { changeSchedule, readSchedules, type Schedule } from './schedule';

const BOOKING_LEAD_MS = HOUR_MS;

interface Due {
  id: string;
  userId: string;
}

function isDailyRunDue({ hour, lastRunOn }: Schedule, now: Date): boolean {
  const today = todayAt(now);
  if (lastRunOn && lastRunOn >= today) return false;
  return now >= londonInstant(today, hour * 60) && now < londonInstant(today, REMINDERS_STOP_HOUR * 60);
}

/** Deadlines added since the last run with every reminder day behind them, which would else go unmentioned until late. */
function addedAtShortNotice(
  eb: ExpressionBuilder<Schema, 'obligations'>,
  { today }: Tx,
  { hour, lastRunOn, leadDays }: Schedule,
): Expression<SqlBool> {
  if (!lastRunOn || leadDays.length === 0) return eb.or([]);
  return eb.and([
    eb('dueDate', '>=', today),
    eb('dueDate', '<', addDays(today, Math.min(...leadDays))),
    eb('createdOn', '>=', lastRunOn),
    eb('updatedAt', '>=', londonInstant(lastRunOn, hour * 60).toISOString()),
  ]);
}

/** An invoice has its own message on the day that it is issued. */
function deadlinesAndInvoicesDue(tx: Tx, schedule: Schedule, userIds?: readonly string[]): Promise<Due[]> {
  const { firmId, lastRunOn, leadDays } = schedule;
  const dueDates = dueDatesToRemind(tx.today, lastRunOn, leadDays);
  const deadlines = openObligations(tx.db)
    .select(['id', 'entityId'])
    .where((eb) => eb('dueDate', 'in', dueDates).or(addedAtShortNotice(eb, tx, schedule)));
  const invoices = tx.db
    .selectFrom('invoices')
    .select(['id', 'entityId'])
    .where('firmId', '=', firmId)
    .where('balancePence', '>', pence(0))
    .where('dueDate', 'in', dueDates)
    .where('issueDate', '<', tx.today);
  return tx.db
    .selectFrom(deadlines.unionAll(invoices).as('due'))
    .innerJoin('entities', 'entities.id', 'due.entityId')
    .innerJoin('entityClients', 'entityClients.entityId', 'due.entityId')
    .select(['due.id', 'userId'])
    .where('entities.firmId', '=', firmId)
    .$if(userIds !== undefined, (query) => query.where('userId', 'in', userIds ?? []))
    .execute();
}

async function requestsDue(
  tx: Tx,
  { firmId, lastRunOn }: Schedule,
  userIds?: readonly string[],
): Promise<Due[]> {
  const days = daysToRemindFor(tx.today, lastRunOn);
  const rows = await stillWanting(requestRows(tx.db))
    .innerJoin('entityClients', 'entityClients.entityId', 'requests.entityId')
    .select('userId')
    .where('entities.firmId', '=', firmId)
    .$if(userIds !== undefined, (query) => query.where('userId', 'in', userIds ?? []))
    .execute();
  return rows.filter((row) => days.some((day) => isChasingDay(day, chasingDatesOf(row))));
}

/** What today's reminder holds, for everyone or for just these people. */
async function dueToday(tx: Tx, schedule: Schedule, userIds?: readonly string[]): Promise<IdsFor> {
  const due = [
    ...(await deadlinesAndInvoicesDue(tx, schedule, userIds)),
    ...(await requestsDue(tx, schedule, userIds)),
  ];
  const idsFor: IdsFor = new Map();
  for (const { id, userId } of due) idsFor.set(userId, [...(idsFor.get(userId) ?? []), id]);
  return idsFor;
}

async function queueDaily(tx: Tx, schedule: Schedule): Promise<void> {
  const idsFor = await dueToday(tx, schedule);
  const said = await remindedToday(tx);
  for (const [userId, ids] of said)
    idsFor.set(
      userId,
      (idsFor.get(userId) ?? []).filter((id) => !ids.includes(id)),
    );
  await queueOncePerDay(tx, idsFor, said);
  await changeSchedule(tx, schedule.firmId, { lastRunOn: tx.today });
}

/**
 * Reminds people of one thing without waiting for its next day. Before the firm's hour, the rest of their day's
 * reminder goes with it. Gives the day on which each person's goes.
 */
export async function remindNow(
  tx: Tx,
  firmId: string,
  userIds: readonly string[],
  id: string,
): Promise<(userId: string) => CalendarDate> {
  const schedule = (await readSchedules(tx.db)).find((one) => one.firmId === firmId) as Schedule;
  const isNight = tx.now >= londonInstant(tx.today, REMINDERS_STOP_HOUR * 60);
  const said = await remindedToday(tx, userIds);
  const rest = schedule.lastRunOn === tx.today || isNight ? null : await dueToday(tx, schedule, userIds);
  const idsFor = new Map(
    userIds.map((userId) => [userId, [id, ...((!said.has(userId) && rest?.get(userId)) || [])]]),
  );
  await queueOncePerDay(tx, idsFor, said);
  return (userId) => (isNight || said.has(userId) ? addDays(tx.today, 1) : tx.today);
}

function startingSoon(db: Database, schedule: Schedule, now: Date): Promise<Row<'bookings'>[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('firmId', '=', schedule.firmId)
    .where('start', '>', [now.toISOString(), schedule.bookingsRemindedTo ?? ''].sort()[1] ?? '')
    .where('start', '<=', timestampAfter(now, BOOKING_LEAD_MS))
    .where('status', '=', 'booked')
    .orderBy('start')
    .execute();
}

/** One that was booked or moved within the hour has only just been announced. */
async function queueForBookings(tx: Tx, schedule: Schedule): Promise<void> {
  for (const booking of await startingSoon(tx.db, schedule, tx.now)) {
    const { id: bookingId, clientId, accountantId, sequence, start, updatedAt } = booking;
    await changeSchedule(tx, schedule.firmId, { bookingsRemindedTo: start });
    if (Date.parse(start) - Date.parse(updatedAt) <= BOOKING_LEAD_MS) continue;
    await notify(tx, [clientId, accountantId], { type: 'booking', change: 'soon', bookingId, sequence });
  }
}

async function hasWork(db: Database, now: Date): Promise<boolean> {
  for (const schedule of await readSchedules(db)) {
    if (isDailyRunDue(schedule, now) || (await startingSoon(db, schedule, now)).length > 0) return true;
  }
  return false;
}

/** Reminders are queued with the note that they have been, so a restart neither loses nor repeats one. */
export async function queueReminders(deps: Dependencies): Promise<void> {
  if (!(await hasWork(deps.db, deps.clock.now()))) return;
  await transact(deps, null, async (tx) => {
    for (const schedule of await readSchedules(tx.db)) {
      if (isDailyRunDue(schedule, tx.now)) await queueDaily(tx, schedule);
      await queueForBookings(tx, schedule);
    }
  });
}
