import type { Engine } from '../schema';

export function backups(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "fileHolds" (id ${text} primary key, "heldUntil" ${text} not null)`,
    `create table "backupRuns" (
      id ${text} primary key,
      sequence integer not null unique,
      "isScheduled" integer not null,
      outcome ${text} not null,
      "startedAt" ${text} not null,
      "sizeBytes" bigint,
      problem ${text})`,
  ];
}
