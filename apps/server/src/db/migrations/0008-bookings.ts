import type { Engine } from '../schema';

export function bookings(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table availability (
      "accountantId" ${text} primary key references users,
      hours ${text} not null,
      "timeOff" ${text} not null,
      "noticeHours" integer not null,
      version integer not null)`,
    `create table bookings (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "slotId" ${text} not null,
      "clientId" ${text} not null references users,
      "accountantId" ${text} not null references users,
      "entityId" ${text} not null references entities,
      "sealedTopic" ${text} not null,
      status ${text} not null,
      start ${text} not null,
      "end" ${text} not null,
      sequence integer not null,
      "createdAt" ${text} not null,
      "updatedAt" ${text} not null)`,
    // A cancelled row stays, and must not keep its slot.
    `create unique index "oneBookingASlot" on bookings ("slotId") where status <> 'cancelled'`,
    'create index "bookingsByAccountant" on bookings ("accountantId", start, id)',
    'create index "bookingsByClient" on bookings ("clientId", start, id)',
    'create index "bookingsByFirm" on bookings ("firmId", start, id)',
  ];
}
