import type { Engine } from '../schema';

function tables(text: string): string[] {
  return [
    `create table installation (
      id integer primary key check (id = 1),
      "isDemo" integer not null,
      "outsideWrites" bigint not null)`,
    `create table "dataKeys" (id ${text} primary key, purpose ${text} not null unique, wrapped ${text} not null)`,
    `create table "auditLog" (
      sequence integer primary key,
      at ${text} not null,
      "firmId" ${text},
      "actorId" ${text},
      action ${text} not null,
      "subjectId" ${text},
      "relatedId" ${text},
      hash ${text} not null)`,
    `create table jobs (
      id ${text} primary key,
      sequence bigint not null unique,
      kind ${text} not null,
      "sealedPayload" ${text} not null,
      attempts integer not null,
      "runAt" ${text} not null,
      "giveUpAt" ${text} not null)`,
    `create table firms (id ${text} primary key, name ${text} not null, "createdAt" ${text} not null)`,
    `create table users (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      role ${text} not null,
      name ${text} not null,
      email ${text} not null unique,
      "sortName" ${text} not null,
      "searchText" ${text} not null,
      "createdAt" ${text} not null)`,
    `create table credentials (
      "userId" ${text} primary key references users,
      "passwordHash" ${text},
      "joinedAt" ${text} not null)`,
    `create table sessions (
      id ${text} primary key,
      "userId" ${text} not null references users,
      "familyHash" ${text} not null unique,
      "tokenHash" ${text} not null,
      "previousTokenHash" ${text},
      "requestHashes" ${text} not null,
      "rotatedAt" ${text} not null,
      "createdAt" ${text} not null)`,
    `create table "oneTimeLinks" (
      "tokenHash" ${text} primary key,
      purpose ${text} not null,
      email ${text} not null,
      "codeHash" ${text},
      "deviceHash" ${text},
      "expiresAt" ${text} not null)`,
    `create table entities (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      kind ${text} not null,
      "ownerId" ${text} unique references users,
      name ${text} not null,
      "sortName" ${text} not null,
      "searchText" ${text} not null,
      "companyNumber" ${text},
      "sealedUtr" ${text},
      "utrHash" ${text},
      "sealedVatNumber" ${text},
      "vatNumberHash" ${text},
      "yearEnd" ${text},
      "isPublic" integer not null,
      "incorporatedOn" ${text},
      "lastAccountsTo" ${text},
      "lastConfirmationOn" ${text},
      "registerStatus" ${text},
      "registerReading" ${text},
      "isFlagged" integer not null,
      "accountantId" ${text} references users,
      version integer not null,
      "obligationsRevision" bigint not null default 0,
      "createdAt" ${text} not null,
      unique ("firmId", "companyNumber"))`,
    `create table "entityClients" (
      "entityId" ${text} not null references entities,
      "userId" ${text} not null references users,
      primary key ("entityId", "userId"))`,
    `create table obligations (
      id ${text} primary key,
      "entityId" ${text} not null references entities,
      type ${text} not null,
      action ${text} not null,
      rule ${text},
      "periodLabel" ${text} not null,
      "hasOwnLabel" integer not null,
      "periodEnd" ${text},
      "dueDate" ${text} not null,
      "dateSource" ${text} not null,
      status ${text} not null,
      "doneOn" ${text},
      "madeUpTo" ${text},
      note ${text} not null,
      version integer not null,
      "createdOn" ${text} not null,
      "updatedAt" ${text} not null,
      "deletedAt" ${text},
      unique ("entityId", rule, "periodEnd"),
      check ((status = 'done') = ("doneOn" is not null)))`,
  ];
}

const INDEXES = [
  'create index "usersByName" on users ("firmId", "sortName", id)',
  'create index "sessionsByUser" on sessions ("userId")',
  'create index "oneTimeLinksByEmail" on "oneTimeLinks" (email)',
  'create index "entitiesByName" on entities ("firmId", "sortName", id)',
  'create index "entitiesByAccountant" on entities ("accountantId")',
  'create index "entitiesByUtr" on entities ("utrHash")',
  'create index "entitiesByVatNumber" on entities ("vatNumberHash")',
  'create index "entityClientsByUser" on "entityClients" ("userId", "entityId")',
  'create index "obligationsByEntity" on obligations ("entityId", "doneOn", "deletedAt", "dueDate")',
  `create index "openObligationsByDate" on obligations ("dueDate", "entityId")
    where "doneOn" is null and "deletedAt" is null`,
];

function raiseRevision(row: 'new' | 'old'): string {
  return `update entities set "obligationsRevision" = "obligationsRevision" + 1 where id = ${row}."entityId";`;
}

const TRIGGERS: Record<Engine, string[]> = {
  sqlite: [
    ...['update', 'delete'].map(
      (event) => `create trigger "auditLog_${event}" before ${event} on "auditLog"
        begin select raise(abort, 'The audit log is append-only'); end`,
    ),
    ...['insert', 'update', 'delete'].map(
      (event) => `create trigger "obligations_${event}" after ${event} on obligations
        begin ${raiseRevision(event === 'delete' ? 'old' : 'new')} end`,
    ),
  ],
  postgres: [
    `create function refuse_audit_change() returns trigger language plpgsql as
      $$ begin raise exception 'The audit log is append-only'; end $$`,
    `create trigger "auditLog_change" before update or delete or truncate on "auditLog"
      for each statement execute function refuse_audit_change()`,
    `create function raise_obligations_revision() returns trigger language plpgsql as $$ begin
      if tg_op = 'DELETE' then ${raiseRevision('old')} else ${raiseRevision('new')} end if;
      return null;
    end $$`,
    `create trigger obligations_change after insert or update or delete on obligations
      for each row execute function raise_obligations_revision()`,
  ],
};

export function firstTables(engine: Engine): string[] {
  // The C collation makes PostgreSQL sort and compare by bytes, as SQLite does.
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [...tables(text), ...INDEXES, ...TRIGGERS[engine]];
}
