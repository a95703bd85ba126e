import { type ReminderTiming, USUAL_REMINDER_TIMING } from '@portal/domain';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';

type Stored = Row<'reminderSchedules'>;
export type Schedule = Omit<Stored, 'leadDays'> & ReminderTiming;

/** One for each firm, with the usual timing until an admin changes it. */
export async function readSchedules(db: Database): Promise<Schedule[]> {
  const rows = await db
    .selectFrom('firms')
    .leftJoin('reminderSchedules', 'reminderSchedules.firmId', 'firms.id')
    .select(['firms.id as firmId', 'hour', 'leadDays', 'lastRunOn', 'bookingsRemindedTo'])
    .execute();
  return rows.map(({ hour, leadDays, ...row }) => ({
    ...row,
    ...(hour && leadDays ? { hour, leadDays: JSON.parse(leadDays) } : USUAL_REMINDER_TIMING),
  }));
}

export async function readTiming(db: Database, firmId: string): Promise<ReminderTiming> {
  const { hour, leadDays } =
    (await readSchedules(db)).find((one) => one.firmId === firmId) ?? USUAL_REMINDER_TIMING;
  return { hour, leadDays };
}

export async function changeSchedule(tx: Tx, firmId: string, changes: Partial<Stored>): Promise<void> {
  const { hour, leadDays } = USUAL_REMINDER_TIMING;
  await tx.db
    .insertInto('reminderSchedules')
    .values({ firmId, hour, leadDays: JSON.stringify(leadDays), ...changes })
    .onConflict((conflict) => conflict.column('firmId').doUpdateSet(changes))
    .execute();
}

export async function saveTiming(tx: Tx, firmId: string, { hour, leadDays }: ReminderTiming): Promise<void> {
  const days = [...new Set(leadDays)].sort((one, other) => other - one);
  await changeSchedule(tx, firmId, { hour, leadDays: JSON.stringify(days) });
  await audit(tx, { action: 'firm.reminders_changed', firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'firm' }, staffOf: firmId });
}
