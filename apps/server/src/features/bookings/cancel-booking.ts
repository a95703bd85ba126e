import { BOOKING_STATUS_NAMES, canClientChange, tooLateToChange } from '@portal/domain';
import { ApiError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { queueInvitations } from './invitations';
import { upcoming } from './list-bookings';
import { announceSlots, type BookingRow, firmNameOf, selectBookings, updateBooking } from './rows';

export async function requireClientMayChange(tx: Tx, row: BookingRow): Promise<void> {
  if (canClientChange(row, tx.now)) return;
  const message =
    row.status === 'booked'
      ? tooLateToChange(await firmNameOf(tx.db, row))
      : `This consultation is marked “${BOOKING_STATUS_NAMES[row.status]}”, so it cannot be changed.`;
  throw new ApiError('conflict', message);
}

/** The row stays, and its slot is free again. */
export async function cancelBooking(tx: Tx, row: BookingRow): Promise<BookingRow> {
  const cancelled = await updateBooking(tx, row, 'cancelled', {
    status: 'cancelled',
    sequence: row.sequence + 1,
  });
  announceSlots(tx, row.firmId);
  await queueInvitations(tx, cancelled, 'cancelled');
  return cancelled;
}

/** Someone who has left a business no longer meets its accountant about it. */
export async function cancelBookingsAbout(tx: Tx, entityId: string, clientId: string): Promise<void> {
  const theirs = selectBookings(tx.db).where('clientId', '=', clientId).where('entityId', '=', entityId);
  for (const row of await upcoming(theirs, tx.now).execute()) await cancelBooking(tx, row);
}
