import type { Booking } from '@portal/contract';
import { type BookingStatus, type SlotLength, slotAt } from '@portal/domain';
import { MINUTE_MS } from '../../../core/clock';
import { transact } from '../../../core/transaction';
import type { TestPortal } from '../../../testing';
import { insertBooking, toBooking } from '../rows';

export interface BookingOptions {
  clientId: string;
  accountantId: string;
  /** By the portal's clock. Negative for one that has begun. */
  startsInMin: number;
  /** The client's Personal entity, unless told otherwise. */
  entityId?: string;
  durationMin?: SlotLength;
  topic?: string;
  status?: BookingStatus;
}

/** A booking at any time, whatever the accountant's hours. It sends no mail. */
export function addBooking(portal: Pick<TestPortal, 'deps'>, options: BookingOptions): Promise<Booking> {
  const {
    clientId,
    accountantId,
    startsInMin,
    durationMin = 30,
    topic = 'Year-end questions',
    status,
  } = options;
  return transact(portal.deps, null, async (tx) => {
    const { id, firmId } = await tx.db
      .selectFrom('entities')
      .select(['id', 'firmId'])
      .where('ownerId', '=', clientId)
      .executeTakeFirstOrThrow();
    const slot = slotAt(accountantId, tx.now.getTime() + startsInMin * MINUTE_MS, durationMin);
    const entityId = options.entityId ?? id;
    return toBooking(tx.keys, await insertBooking(tx, { firmId, clientId, entityId, slot, topic, status }));
  });
}
