import type { SavedAvailability } from '@portal/contract';
import { type Availability, isStaff, NO_AVAILABILITY, spansOverlap, timeOffSpan } from '@portal/domain';
import { requirePerson } from '../../core/access';
import { audit } from '../../core/audit';
import { notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { toAvailability } from './diaries';
import { upcoming } from './list-bookings';
import { announceSlots, selectBookings, toBooking, type Viewer } from './rows';

type Versioned = Availability & { version: number };

/** Each member of staff keeps their own diary, and an admin can keep anyone's. */
export async function requireAvailability(db: Database, viewer: Viewer, userId: string): Promise<Versioned> {
  const person = await requirePerson(db, viewer.firmId, userId);
  if (!isStaff(person.role) || (viewer.role !== 'admin' && viewer.userId !== userId)) throw notFound();
  const row = await db
    .selectFrom('availability')
    .selectAll()
    .where('accountantId', '=', userId)
    .executeTakeFirst();
  return row ? { ...toAvailability(row), version: row.version } : { ...NO_AVAILABILITY, version: 0 };
}

export async function saveAvailability(
  tx: Tx,
  { userId, firmId }: Pick<Viewer, 'userId' | 'firmId'>,
  { hours, timeOff, noticeHours, version }: Versioned,
): Promise<void> {
  const columns = { hours: JSON.stringify(hours), timeOff: JSON.stringify(timeOff), noticeHours, version };
  await tx.db
    .insertInto('availability')
    .values({ accountantId: userId, ...columns })
    .onConflict((conflict) => conflict.column('accountantId').doUpdateSet(columns))
    .execute();
  await audit(tx, { action: 'availability.changed', firmId, subjectId: userId });
  announceSlots(tx, firmId);
}

/** Leaves out time off that is over, and adds the bookings that the rest covers. */
export async function describeAvailability(
  { db, keys, now }: Pick<Tx, 'db' | 'keys' | 'now'>,
  userId: string,
  saved: Versioned,
): Promise<SavedAvailability> {
  const timeOff = saved.timeOff.filter((period) => timeOffSpan(period).end > now.toISOString());
  const spans = timeOff.map(timeOffSpan);
  const lastEnd =
    spans
      .map(({ end }) => end)
      .sort()
      .at(-1) ?? '';
  const theirs = selectBookings(db).where('accountantId', '=', userId).where('start', '<', lastEnd);
  const rows = await upcoming(theirs, now).execute();
  const covered = rows.filter((row) => spans.some((span) => spansOverlap(span, row)));
  return { ...saved, timeOff, coveredBookings: covered.map((row) => toBooking(keys, row)) };
}
