import type { Engine } from '../schema';

export function notifications(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "pushDevices" (
      "sessionId" ${text} primary key references sessions on delete cascade,
      "userId" ${text} not null references users,
      "tokenHash" ${text} not null unique,
      "sealedToken" ${text} not null)`,
    'create index "pushDevicesByUser" on "pushDevices" ("userId")',
    `create table "notificationMutes" (
      "userId" ${text} not null references users,
      kind ${text} not null,
      channel ${text} not null,
      primary key ("userId", channel, kind))`,
    `create table "reminderSchedules" (
      "firmId" ${text} primary key references firms,
      hour integer not null,
      "leadDays" ${text} not null,
      "lastRunOn" ${text},
      "bookingsRemindedTo" ${text})`,
    `create table messages (
      id ${text} primary key,
      sequence integer not null unique,
      "firmId" ${text} not null references firms,
      "userId" ${text} not null references users,
      channel ${text} not null,
      "tokenHash" ${text},
      "gatherKey" ${text},
      "sealedNews" ${text},
      "sealedTitle" ${text},
      state ${text} not null,
      problem ${text},
      "isFlagged" integer not null default 0,
      attempts integer not null default 0,
      "runAt" ${text},
      "triedAt" ${text},
      "ticketId" ${text},
      "createdAt" ${text} not null)`,
    'create index "messagesByUser" on messages ("userId", sequence)',
    'create index "messagesToSend" on messages (channel, "runAt", sequence) where "runAt" is not null',
    'create index "messagesToGather" on messages ("userId", "gatherKey") where "runAt" is not null',
    'create index "messagesWithTickets" on messages ("triedAt") where "ticketId" is not null',
    'create index "flaggedMessages" on messages ("firmId", "isFlagged", sequence)',
  ];
}
