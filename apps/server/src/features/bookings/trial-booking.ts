import { randomUUID } from 'node:crypto';
import { isStaff, joinWindow, slotAt } from '@portal/domain';
import { MINUTE_MS } from '../../core/clock';
import { notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { upcoming } from './list-bookings';
import { type BookingRow, insertBooking, selectBookings, type Viewer } from './rows';

/**
 * For the demo, where nobody wants to wait for a slot: a consultation that starts this minute, whatever the
 * diary says. If the two can already join one, it is that one, so both sides end up in the same call.
 */
export async function startTrialBooking(tx: Tx, caller: Viewer, withEmail: string): Promise<BookingRow> {
  const { firmId, userId } = caller;
  const other = await tx.db
    .selectFrom('users')
    .select('id')
    .where('firmId', '=', firmId)
    .where('email', '=', withEmail)
    .where('role', isStaff(caller.role) ? '=' : '!=', 'client')
    .executeTakeFirstOrThrow(notFound);
  const [clientId, accountantId] = isStaff(caller.role) ? [other.id, userId] : [userId, other.id];

  const between = selectBookings(tx.db)
    .where('clientId', '=', clientId)
    .where('accountantId', '=', accountantId);
  const next = await upcoming(between, tx.now).executeTakeFirst();
  if (next && joinWindow(next, tx.now) === 'open') return next;

  const personal = await tx.db
    .selectFrom('entities')
    .select('id')
    .where('ownerId', '=', clientId)
    .executeTakeFirstOrThrow();
  const thisMinuteMs = Math.floor(tx.now.getTime() / MINUTE_MS) * MINUTE_MS;
  const slot = { ...slotAt(accountantId, thisMinuteMs, 30), id: randomUUID() };
  return insertBooking(tx, { firmId, clientId, entityId: personal.id, slot, topic: 'Trying a video call' });
}
