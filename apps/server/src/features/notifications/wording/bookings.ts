import { formatSpan, isStaff, JOIN_EARLY_MIN, LONDON } from '@portal/domain';
import type { News } from '../../../core/notify';
import { nameOf, type Reading, type Worded } from './wording';

const CHANGES = {
  booked: 'is booked for',
  moved: 'has moved to',
  reassigned: 'was booked with a member of staff who has left. It goes ahead on',
  cancelled: 'is cancelled. It was booked for',
  soon: 'starts soon:',
} as const;

/** The topic stays in the portal. A later change to the consultation makes this one stale. */
export async function wordBooking(
  { db, now, reader, wants }: Reading,
  { bookingId, change, sequence }: Extract<News, { type: 'booking' }>,
): Worded {
  const forStaff = isStaff(reader.role);
  const booking = await db
    .selectFrom('bookings')
    .selectAll()
    .where((eb) => eb.and({ id: bookingId, sequence }))
    .where(forStaff ? 'accountantId' : 'clientId', '=', reader.userId)
    .where(change === 'soon' ? 'start' : 'end', '>', now.toISOString())
    .executeTakeFirst();
  if (!booking || !wants('bookings')) return null;
  const when = `${formatSpan(booking, LONDON)} UK time`;
  const other = await nameOf(db, forStaff ? booking.clientId : booking.accountantId);
  const news = `Your consultation with ${other} ${CHANGES[change]} ${when}.`;
  return {
    subject: `Consultation ${change}: ${when}`,
    push: news,
    paragraphs: [news, `You can join from ${JOIN_EARLY_MIN} minutes before the start.`],
    action: 'Open the consultation',
    path: `${forStaff ? '/staff' : ''}/consultations/${bookingId}`,
  };
}
