import type { Engine } from '../schema';

export function firmDetails(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "firmLogos" (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "sealedPng" ${text} not null)`,
    `create table "firmDetails" (
      "firmId" ${text} primary key references firms,
      "sealedDetails" ${text},
      "logoId" ${text} references "firmLogos",
      "invoicesFrom" ${text},
      "creditNotesFrom" ${text},
      version integer not null)`,
  ];
}
