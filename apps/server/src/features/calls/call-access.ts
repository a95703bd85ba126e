import type { CallEnding } from '@portal/contract';
import { joinOpensAt } from '@portal/domain';
import { type Caller, findCaller } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notFound } from '../../core/errors';
import type { Database } from '../../db/schema';
import { type BookingRow, requireBooking } from '../bookings';
import type { Admission } from './room';

export interface Participant {
  caller: Caller;
  booking: BookingRow;
}

/** Colleagues can see a booking, but its call belongs to its two people. */
export async function requireOwnBooking(
  db: Database,
  caller: Caller,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await requireBooking(db, caller, bookingId);
  if (![booking.clientId, booking.accountantId].includes(caller.userId)) throw notFound();
  return booking;
}

/** Whether someone who was let in may stay. The end time is no reason to go, and nor is a recorded outcome. */
export async function standingOf(
  { db, clock }: Dependencies,
  { sessionId, bookingId }: Admission,
): Promise<Participant | CallEnding> {
  const caller = await findCaller(db, sessionId);
  if (!caller) return 'withdrawn';
  try {
    const booking = await requireOwnBooking(db, caller, bookingId);
    const wasMoved = clock.now() < joinOpensAt(booking);
    return booking.status === 'cancelled' || wasMoved ? 'cancelled' : { caller, booking };
  } catch (error) {
    if (error instanceof ApiError) return 'withdrawn';
    throw error;
  }
}
