import type { Engine } from '../schema';

export function leavers(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `alter table users add column "leftAt" ${text}`,
    `alter table users add column "deletedAt" ${text}`,
    `alter table entities add column "endedOn" ${text}`,
    `alter table entities add column "erasedOn" ${text}`,
    'create index "deletedUsers" on users ("firmId", "deletedAt") where "deletedAt" is not null',
    'create index "endedEntities" on entities ("firmId", "endedOn") where "endedOn" is not null',
    `create table "stoppedObligations" (
      "obligationId" ${text} primary key references obligations on delete cascade)`,
    `create table "formerClients" (
      "userId" ${text} not null references users,
      "entityId" ${text} not null references entities,
      primary key ("userId", "entityId"))`,
    `create table "unfinishedErasures" (
      "entityId" ${text} primary key references entities,
      "isIdKept" integer not null)`,
  ];
}
