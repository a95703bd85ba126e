import type { Engine } from '../schema';

export function imports(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `alter table users add column invitation ${text}`,
    'create index "usersByInvitation" on users (invitation) where invitation is not null',
    `create table imports (
      id ${text} primary key,
      sequence integer not null unique,
      "firmId" ${text} not null references firms,
      "actorId" ${text},
      "fileName" ${text} not null,
      state ${text} not null,
      "stepCount" integer not null,
      "stepsDone" integer not null,
      counts ${text} not null,
      "createdAt" ${text} not null)`,
    `create table "importBatches" (
      "importId" ${text} not null references imports,
      "isLoaded" integer not null,
      position integer not null,
      sealed ${text} not null,
      primary key ("importId", "isLoaded", position))`,
    `create table "importedRecords" (
      "importId" ${text} not null references imports,
      "isKept" integer not null,
      step integer not null,
      "subjectId" ${text} not null,
      fingerprint ${text} not null,
      additions ${text},
      primary key ("importId", "isKept", step, "subjectId"))`,
  ];
}
