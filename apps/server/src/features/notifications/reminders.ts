import {
  addDays,
  type CalendarDate,
  daysToRemindFor,
  dueDatesToRemind,
  isChasingDay,
  londonInstant,
  REMINDERS_STOP_HOUR,
} from '@portal/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { HOUR_MS, timestampAfter, todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notify } from '../../core/notify';
import { inSlices } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import type { Database, Row, Schema } from '../../db/schema';
import { IS_OWED } from '../invoices/list-invoices';
import { openObligations } from '../obligations';
import { chasingDatesOf, requestRows, stillWanting } from '../requests/rows';
import { type IdsFor, queueOncePerDay, remindedToday } from './daily-reminder';
import { changeSchedule, readSchedules, type Schedule } from './schedule';

const BOOKING_LEAD_MS = HOUR_MS;

interface Due {
  id: string;
  entityId: string;
}

async function scheduleOf({ db }: Tx, firmId: string): Promise<Schedule> {
  return (await readSchedules(db)).find((one) => one.firmId === firmId) as Schedule;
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
function deadlinesAndInvoicesDue(tx: Tx, schedule: Schedule, entityIds: string[]): Promise<Due[]> {
  const { firmId, lastRunOn, leadDays } = schedule;
  const dueDates = dueDatesToRemind(tx.today, lastRunOn, leadDays);
  const deadlines = openObligations(tx.db)
    .select(['id', 'entityId'])
    .where('entityId', 'in', entityIds)
    .where((eb) => eb('dueDate', 'in', dueDates).or(addedAtShortNotice(eb, tx, schedule)));
  const invoices = tx.db
    .selectFrom('invoices')
    .select(['id', 'entityId'])
    .where('firmId', '=', firmId)
    .where('entityId', 'in', entityIds)
    .where(IS_OWED)
    .where('dueDate', 'in', dueDates)
    .where('issueDate', '<', tx.today);
  return deadlines.unionAll(invoices).execute();
}

async function requestsDue(tx: Tx, { lastRunOn }: Schedule, entityIds: string[]): Promise<Due[]> {
  const days = daysToRemindFor(tx.today, lastRunOn);
  const rows = await stillWanting(requestRows(tx.db)).where('requests.entityId', 'in', entityIds).execute();
  return rows.filter((row) => days.some((day) => isChasingDay(day, chasingDatesOf(row))));
}

/** What today's reminder holds for each of these people of the firm. */
async function dueToday(tx: Tx, schedule: Schedule, userIds: readonly string[]): Promise<IdsFor> {
  const idsFor: IdsFor = new Map();
  const links = await tx.db.selectFrom('entityClients').selectAll().where('userId', 'in', userIds).execute();
  if (links.length === 0) return idsFor;
  const readers = new Map<string, string[]>();
  for (const { entityId, userId } of links) readers.set(entityId, [...(readers.get(entityId) ?? []), userId]);
  const entityIds = [...readers.keys()];
  const due = [
    ...(await deadlinesAndInvoicesDue(tx, schedule, entityIds)),
    ...(await requestsDue(tx, schedule, entityIds)),
  ];
  for (const { id, entityId } of due) {
    for (const userId of readers.get(entityId) ?? []) idsFor.set(userId, [...(idsFor.get(userId) ?? []), id]);
  }
  return idsFor;
}

async function queueDailyFor(tx: Tx, schedule: Schedule, userIds: readonly string[]): Promise<void> {
  const idsFor = await dueToday(tx, schedule, userIds);
  const said = await remindedToday(tx, userIds);
  for (const [userId, ids] of said)
    idsFor.set(
      userId,
      (idsFor.get(userId) ?? []).filter((id) => !ids.includes(id)),
    );
  await queueOncePerDay(tx, idsFor, said);
}

/**
 * The day is noted last, so a run that is cut short starts again. That repeats nothing: what has been said is
 * left out, and what is still waiting is folded into one message.
 */
async function queueDaily(deps: Dependencies, schedule: Schedule, today: CalendarDate): Promise<void> {
  const { firmId } = schedule;
  const people = await deps.db.selectFrom('users').select('id').where('firmId', '=', firmId).execute();
  for await (const userIds of inSlices(people.map(({ id }) => id))) {
    await transact(deps, null, (tx) => queueDailyFor(tx, schedule, userIds));
  }
  await transact(deps, null, (tx) => changeSchedule(tx, firmId, { lastRunOn: today }));
}

/**
 * Reminds people of things without waiting for their next day. Before the firm's hour, the rest of their day's
 * reminder goes with it. Gives the day on which each person's goes.
 */
export async function remindNow(
  tx: Tx,
  firmId: string,
  asked: IdsFor,
): Promise<(userId: string) => CalendarDate> {
  const userIds = [...asked.keys()];
  const schedule = await scheduleOf(tx, firmId);
  const isNight = tx.now >= londonInstant(tx.today, REMINDERS_STOP_HOUR * 60);
  const said = await remindedToday(tx, userIds);
  const rest = schedule.lastRunOn === tx.today || isNight ? null : await dueToday(tx, schedule, userIds);
  const idsFor = new Map(
    [...asked].map(([userId, ids]) => [
      userId,
      [...ids, ...((!said.has(userId) && rest?.get(userId)) || [])],
    ]),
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

export async function queueReminders(deps: Dependencies): Promise<void> {
  const now = deps.clock.now();
  for (const schedule of await readSchedules(deps.db)) {
    if (isDailyRunDue(schedule, now)) await queueDaily(deps, schedule, todayAt(now));
    if ((await startingSoon(deps.db, schedule, now)).length === 0) continue;
    await transact(deps, null, async (tx) => queueForBookings(tx, await scheduleOf(tx, schedule.firmId)));
  }
}
