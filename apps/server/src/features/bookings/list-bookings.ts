import type { Booking, Page, ParsedInput, Routes } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type SqlBool, sql } from 'kysely';
import type { Dependencies } from '../../core/dependencies';
import { invalidCursor } from '../../core/paging';
import { earliestRunningAt } from './diaries';
import { type BookingQuery, bookingsSeenBy, toBooking, type Viewer } from './rows';

/** Those that stand and have not ended, soonest first. */
export function upcoming(bookings: BookingQuery, now: Date): BookingQuery {
  return bookings
    .where('status', '=', 'booked')
    .where('start', '>', earliestRunningAt(now.toISOString()))
    .where('end', '>', now.toISOString())
    .orderBy('start')
    .orderBy('id');
}

function past(bookings: BookingQuery, now: Date): BookingQuery {
  return bookings
    .where((eb) => eb('status', '!=', 'booked').or('end', '<=', now.toISOString()))
    .orderBy('start', 'desc')
    .orderBy('id', 'desc');
}

export async function listBookings(
  { db, keys, clock }: Dependencies,
  viewer: Viewer,
  { view, scope, cursor, limit }: ParsedInput<Routes['listBookings']>['query'],
): Promise<Page<Booking>> {
  let bookings = (view === 'upcoming' ? upcoming : past)(bookingsSeenBy(db, viewer), clock.now());
  if (isStaff(viewer.role) && scope === 'mine') bookings = bookings.where('accountantId', '=', viewer.userId);
  if (cursor) {
    const [, start, id] = /^([\d:.TZ-]{24})_([\w-]+)$/.exec(cursor) ?? [];
    if (!id) throw invalidCursor();
    const beyond = view === 'upcoming' ? sql`>` : sql`<`;
    bookings = bookings.where(sql<SqlBool>`(start, id) ${beyond} (${start}, ${id})`);
  }
  const rows = await bookings.limit(limit + 1).execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toBooking(keys, row)),
    nextCursor: last ? `${last.start}_${last.id}` : null,
  };
}
