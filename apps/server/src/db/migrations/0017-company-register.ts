import type { Engine } from '../schema';

export function companyRegister(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "registerKeys" (
      "firmId" ${text} primary key references firms,
      "sealedKey" ${text} not null,
      "savedAt" ${text} not null,
      problem ${text},
      "nextBatchAt" ${text} not null)`,
    `create table "registerChecks" (
      "entityId" ${text} primary key references entities on delete cascade,
      "companyNumber" ${text} not null,
      "triedAt" ${text} not null,
      "checkedOn" ${text},
      "newsId" ${text},
      news ${text},
      reading ${text},
      "isIgnored" integer not null)`,
    'create unique index "registerNews" on "registerChecks" ("newsId") where "newsId" is not null',
  ];
}
