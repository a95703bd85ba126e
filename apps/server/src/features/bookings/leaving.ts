import { type SlotLength, slotAt, spansOverlap, timeOffSpan } from '@portal/domain';
import { MINUTE_MS } from '../../core/clock';
import type { Tx } from '../../core/transaction';
import { cancelBooking } from './cancel-booking';
import { toAvailability } from './diaries';
import { queueInvitations } from './invitations';
import { upcoming } from './list-bookings';
import { announceSlots, type BookingRow, selectBookings, updateBooking } from './rows';

function upcomingOf(tx: Tx, side: 'clientId' | 'accountantId', userId: string): Promise<BookingRow[]> {
  return upcoming(selectBookings(tx.db).where(side, '=', userId), tx.now).execute();
}

/** Gives the successor each upcoming booking, and cancels those that meet their own bookings or time off. */
export async function handOverBookings(
  tx: Tx,
  leaver: { id: string; firmId: string },
  successor: { id: string; name: string },
): Promise<{ moved: BookingRow[]; cancelled: BookingRow[] }> {
  const diary = await tx.db
    .selectFrom('availability')
    .selectAll()
    .where('accountantId', '=', successor.id)
    .executeTakeFirst();
  const timeOff = diary ? toAvailability(diary).timeOff.map(timeOffSpan) : [];
  // One whose outcome is already recorded still holds its slot.
  const booked = await tx.db
    .selectFrom('bookings')
    .select(['start', 'end'])
    .where('accountantId', '=', successor.id)
    .where('status', '!=', 'cancelled')
    .where('end', '>', tx.now.toISOString())
    .execute();
  const busy = [...timeOff, ...booked];

  const moved: BookingRow[] = [];
  const cancelled: BookingRow[] = [];
  for (const row of await upcomingOf(tx, 'accountantId', leaver.id)) {
    if (busy.some((span) => spansOverlap(span, row))) {
      cancelled.push(await cancelBooking(tx, row));
      continue;
    }
    const startMs = Date.parse(row.start);
    const slot = slotAt(successor.id, startMs, ((Date.parse(row.end) - startMs) / MINUTE_MS) as SlotLength);
    const changes = { accountantId: successor.id, slotId: slot.id, sequence: row.sequence + 1 };
    const taken = await updateBooking(tx, { ...row, accountantName: successor.name }, 'reassigned', changes);
    await queueInvitations(tx, taken, 'reassigned');
    moved.push(taken);
  }
  announceSlots(tx, leaver.firmId);
  return { moved, cancelled };
}

/** For a deleted account, of a client or of staff. */
export async function closeDiary(tx: Tx, { id, firmId }: { id: string; firmId: string }): Promise<void> {
  for (const side of ['clientId', 'accountantId'] as const) {
    for (const row of await upcomingOf(tx, side, id)) await cancelBooking(tx, row);
  }
  await tx.db.deleteFrom('availability').where('accountantId', '=', id).execute();
  announceSlots(tx, firmId);
}

export async function eraseBookings(tx: Tx, entityId: string): Promise<void> {
  const about = selectBookings(tx.db).where('entityId', '=', entityId);
  for (const row of await upcoming(about, tx.now).execute()) await cancelBooking(tx, row);
  await tx.db.deleteFrom('bookings').where('entityId', '=', entityId).execute();
}
