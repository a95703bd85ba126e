import type { Availability, Diary, TimeSpan } from '@portal/domain';
import { IS_STAFF } from '../../core/access';
import { HOUR_MS, timestampAfter } from '../../core/clock';
import type { Database, Row } from '../../db/schema';

export function toAvailability({ hours, timeOff, noticeHours }: Row<'availability'>): Availability {
  return { hours: JSON.parse(hours), timeOff: JSON.parse(timeOff), noticeHours };
}

/** No booking that starts before this can still be running at `instant`. It lets a query use the index on `start`. */
export function earliestRunningAt(instant: string): string {
  return timestampAfter(new Date(instant), -HOUR_MS);
}

interface DiaryQuery {
  firmId: string;
  accountantId?: string;
  /** Bookings outside it are left out. */
  during: TimeSpan;
  /** A booking that is being moved does not stand in its own way. */
  exceptBookingId?: string;
}

/** The diaries of the firm's staff who have published hours, by name. */
export async function loadDiaries(db: Database, query: DiaryQuery): Promise<(Diary & { name: string })[]> {
  const { firmId, accountantId, during, exceptBookingId } = query;
  const staff = await db
    .selectFrom('availability')
    .innerJoin('users', 'users.id', 'availability.accountantId')
    .selectAll('availability')
    .select('name')
    .where('firmId', '=', firmId)
    .where(IS_STAFF)
    .where('leftAt', 'is', null)
    .where('hours', '!=', '[]')
    .$if(Boolean(accountantId), (rows) => rows.where('accountantId', '=', accountantId as string))
    .orderBy('sortName')
    .execute();
  const booked = await db
    .selectFrom('bookings')
    .select(['id', 'accountantId', 'start', 'end'])
    .where(accountantId ? 'accountantId' : 'firmId', '=', accountantId ?? firmId)
    .where('start', '>', earliestRunningAt(during.start))
    .where('start', '<', during.end)
    .where('status', '!=', 'cancelled')
    .execute();
  return staff.map((row) => ({
    ...toAvailability(row),
    accountantId: row.accountantId,
    name: row.name,
    booked: booked.filter((span) => span.accountantId === row.accountantId && span.id !== exceptBookingId),
  }));
}
