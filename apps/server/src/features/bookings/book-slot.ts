import type { ParsedInput, Routes } from '@portal/contract';
import {
  type FreeSlot,
  isSlotFree,
  MAX_UPCOMING_BOOKINGS,
  SLOT_TAKEN,
  slotFromId,
  spansOverlap,
} from '@portal/domain';
import { requireEntity, requireNotErased, requirePerson } from '../../core/access';
import { ApiError, fieldError, notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { requireClientMayChange } from './cancel-booking';
import { loadDiaries } from './diaries';
import { queueInvitations } from './invitations';
import { upcoming } from './list-bookings';
import {
  announceSlots,
  type BookingRow,
  bookingsSeenBy,
  insertBooking,
  updateBooking,
  type Viewer,
} from './rows';

async function requireSlot(tx: Tx, firmId: string, slotId: string): Promise<FreeSlot> {
  const slot = slotFromId(slotId);
  if (!slot) throw notFound();
  await requirePerson(tx.db, firmId, slot.accountantId);
  return slot;
}

/** Transactions run one at a time, so a slot that is free here is still free when it is written. */
async function requireFree(tx: Tx, firmId: string, slot: FreeSlot, exceptBookingId?: string): Promise<void> {
  const [diary] = await loadDiaries(tx.db, {
    firmId,
    accountantId: slot.accountantId,
    during: slot,
    exceptBookingId,
  });
  if (!diary || !isSlotFree(diary, slot, tx.now)) throw new ApiError('slot_taken', SLOT_TAKEN);
}

function requireNoClash(own: readonly BookingRow[], slot: FreeSlot): void {
  const clash = own.find((row) => spansOverlap(row, slot));
  if (!clash) return;
  throw new ApiError(
    'conflict',
    `You already have a consultation with ${clash.accountantName} at that time.`,
  );
}

export async function bookSlot(
  tx: Tx,
  client: Viewer,
  { slotId, entityId, topic }: ParsedInput<Routes['createBooking']>['body'],
): Promise<BookingRow> {
  const { userId: clientId, firmId } = client;
  requireNotErased(await requireEntity(tx.db, client, entityId));
  const slot = await requireSlot(tx, firmId, slotId);
  const own = await upcoming(bookingsSeenBy(tx.db, client), tx.now).execute();

  // The reply to the first try may have been lost, and the winner must never hear that they lost.
  const won = own.find((row) => row.slotId === slotId);
  if (won?.entityId === entityId && tx.keys.unseal(won.id, won.sealedTopic) === topic) return won;
  if (!won) await requireFree(tx, firmId, slot);
  requireNoClash(own, slot);
  if (own.length >= MAX_UPCOMING_BOOKINGS) {
    throw new ApiError(
      'conflict',
      `You already have ${MAX_UPCOMING_BOOKINGS} consultations coming up. Cancel one, or book again after the next.`,
    );
  }

  const row = await insertBooking(tx, { firmId, clientId, entityId, slot, topic });
  await queueInvitations(tx, row, 'booked');
  return row;
}

export async function moveBooking(
  tx: Tx,
  client: Viewer,
  row: BookingRow,
  slotId: string,
): Promise<BookingRow> {
  if (row.status === 'booked' && row.slotId === slotId) return row;
  await requireClientMayChange(tx, row);
  const slot = await requireSlot(tx, row.firmId, slotId);
  if (slot.accountantId !== row.accountantId) {
    throw fieldError(
      'slotId',
      `Choose one of ${row.accountantName}’s times, or cancel and book with someone else.`,
    );
  }
  await requireFree(tx, row.firmId, slot, row.id);
  requireNoClash(
    await upcoming(bookingsSeenBy(tx.db, client), tx.now).where('id', '!=', row.id).execute(),
    slot,
  );

  const { start, end } = slot;
  const moved = await updateBooking(tx, row, 'moved', { slotId, start, end, sequence: row.sequence + 1 });
  announceSlots(tx, row.firmId);
  await queueInvitations(tx, moved, 'moved');
  return moved;
}
