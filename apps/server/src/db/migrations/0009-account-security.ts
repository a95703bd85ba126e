import type { Engine } from '../schema';

export function accountSecurity(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `alter table sessions add column "deviceName" ${text}`,
    'alter table sessions add column "mustEnrol" integer not null default 0',
    `create table "secondFactors" (
      "userId" ${text} primary key references users,
      "sealedKey" ${text} not null,
      "lastStep" integer not null)`,
    `create table "recoveryCodes" (
      "userId" ${text} not null references "secondFactors" on delete cascade,
      "codeHash" ${text} not null,
      primary key ("userId", "codeHash"))`,
    `create table "twoFactorFirms" ("firmId" ${text} primary key references firms)`,
    `create table "emailChanges" (
      "userId" ${text} primary key references users,
      "sessionId" ${text} not null unique references sessions on delete cascade,
      email ${text} not null,
      "codeHash" ${text} not null,
      "expiresAt" ${text} not null)`,
  ];
}
