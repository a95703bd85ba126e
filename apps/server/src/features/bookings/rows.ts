import { randomUUID } from 'node:crypto';
import type { Booking } from '@portal/contract';
import { type BookingStatus, type FreeSlot, isStaff, type SlotLength } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import { type Caller, visibleTo } from '../../core/access';
import { audit } from '../../core/audit';
import { MINUTE_MS } from '../../core/clock';
import { notFound } from '../../core/errors';
import type { Keys } from '../../core/keys';
import type { Tx } from '../../core/transaction';
import type { Database, Row, Schema } from '../../db/schema';

export type Viewer = Pick<Caller, 'userId' | 'firmId' | 'role'>;
export type BookingRow = Row<'bookings'> & Pick<Booking, 'clientName' | 'accountantName' | 'entityName'>;
export type BookingQuery = SelectQueryBuilder<Schema, 'bookings', BookingRow>;

export function selectBookings(db: Database): BookingQuery {
  return db
    .selectFrom('bookings')
    .selectAll()
    .select((eb) => {
      const people = eb.selectFrom('users').select('name');
      const entity = eb
        .selectFrom('entities')
        .select('name')
        .whereRef('entities.id', '=', 'bookings.entityId');
      return [
        people.whereRef('users.id', '=', 'bookings.clientId').$asScalar().as('clientName'),
        people.whereRef('users.id', '=', 'bookings.accountantId').$asScalar().as('accountantName'),
        entity.$asScalar().as('entityName'),
      ];
    });
}

/** Staff see all of the firm's. A client sees their own, never a co-director's, while linked to its entity. */
export function bookingsSeenBy(db: Database, viewer: Viewer): BookingQuery {
  if (isStaff(viewer.role)) return selectBookings(db).where('firmId', '=', viewer.firmId);
  return selectBookings(db)
    .where('clientId', '=', viewer.userId)
    .where('entityId', 'in', db.selectFrom('entities').select('id').where(visibleTo(viewer)));
}

export function requireBooking(db: Database, viewer: Viewer, bookingId: string): Promise<BookingRow> {
  return bookingsSeenBy(db, viewer).where('id', '=', bookingId).executeTakeFirstOrThrow(notFound);
}

export function toBooking(keys: Keys, row: BookingRow): Booking {
  const { id, slotId, clientId, clientName, accountantId, accountantName, entityId, entityName } = row;
  const { status, start, end } = row;
  return {
    id,
    slotId,
    callId: id,
    clientId,
    clientName,
    accountantId,
    accountantName,
    entityId,
    entityName,
    topic: keys.unseal(id, row.sealedTopic),
    status,
    start,
    end,
    durationMin: ((Date.parse(end) - Date.parse(start)) / MINUTE_MS) as SlotLength,
  };
}

/** Tells everyone at the firm only that free times have changed, which the calendar shows them anyway. */
export function announceSlots(tx: Tx, firmId: string): void {
  tx.notices.push({ event: { topic: 'slots' }, everyoneOf: firmId });
}

async function recordChange(tx: Tx, row: Row<'bookings'>, action: string): Promise<void> {
  const { id, firmId, entityId, clientId } = row;
  await audit(tx, { action: `booking.${action}`, firmId, subjectId: id, relatedId: entityId });
  // With no entity named, since its other clients would hear that.
  tx.notices.push({ event: { topic: 'bookings' }, staffOf: firmId, userIds: [clientId] });
}

export interface NewBookingRow extends Pick<BookingRow, 'firmId' | 'clientId' | 'entityId'> {
  slot: FreeSlot;
  topic: string;
  status?: BookingStatus;
}

/** Checks nothing of the diary, and sends no invitation. */
export async function insertBooking(tx: Tx, details: NewBookingRow): Promise<BookingRow> {
  const { firmId, clientId, entityId, slot, topic, status = 'booked' } = details;
  const id = randomUUID();
  const now = tx.now.toISOString();
  const row = {
    id,
    firmId,
    clientId,
    entityId,
    slotId: slot.id,
    accountantId: slot.accountantId,
    sealedTopic: tx.keys.seal('bookings', id, topic),
    status,
    start: slot.start,
    end: slot.end,
    sequence: 0,
    createdAt: now,
    updatedAt: now,
  };
  await tx.db.insertInto('bookings').values(row).execute();
  await recordChange(tx, row, 'made');
  announceSlots(tx, firmId);
  return selectBookings(tx.db).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function updateBooking(
  tx: Tx,
  row: BookingRow,
  action: string,
  changes: Partial<Pick<BookingRow, 'status' | 'accountantId' | 'slotId' | 'start' | 'end' | 'sequence'>>,
): Promise<BookingRow> {
  const columns = { ...changes, updatedAt: tx.now.toISOString() };
  await tx.db.updateTable('bookings').set(columns).where('id', '=', row.id).execute();
  await recordChange(tx, row, action);
  return { ...row, ...columns };
}

export async function firmNameOf(db: Database, { firmId }: Pick<BookingRow, 'firmId'>): Promise<string> {
  return (await db.selectFrom('firms').select('name').where('id', '=', firmId).executeTakeFirstOrThrow())
    .name;
}
