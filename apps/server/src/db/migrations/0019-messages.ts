import type { Engine } from '../schema';

export function messages(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table threads (
      id ${text} primary key,
      "firmId" ${text} not null references firms,
      "entityId" ${text} not null references entities,
      "obligationId" ${text} references obligations on delete set null,
      "isInternal" integer not null,
      "sealedSubject" ${text} not null,
      "lastSequence" bigint not null,
      "lastSharedSequence" bigint not null,
      "createdAt" ${text} not null)`,
    `create table "threadMembers" (
      "threadId" ${text} not null references threads,
      "userId" ${text} not null references users,
      "linkedEntityId" ${text},
      "readSequence" bigint not null,
      "unreadCount" integer not null,
      primary key ("threadId", "userId"),
      foreign key ("linkedEntityId", "userId") references "entityClients" ("entityId", "userId") on delete cascade)`,
    `create table "threadPosts" (
      id ${text} primary key,
      sequence bigint not null unique,
      "threadId" ${text} not null references threads,
      "authorId" ${text} not null references users,
      "isNote" integer not null,
      "sealedContent" ${text},
      "storageKey" ${text},
      checksum ${text},
      "createdAt" ${text} not null)`,
    `create table "inboxItems" (
      id ${text} primary key,
      sequence bigint not null unique,
      "firmId" ${text} not null references firms,
      "entityId" ${text} not null references entities on delete cascade,
      kind ${text} not null,
      "subjectId" ${text} not null,
      "fromId" ${text} not null references users,
      "createdAt" ${text} not null,
      unique ("subjectId", kind))`,
    'create index "threadsByFirm" on threads ("firmId", "lastSequence")',
    'create index "threadsByEntity" on threads ("entityId", "lastSequence")',
    'create index "threadsByObligation" on threads ("obligationId")',
    'create index "threadMembersByUser" on "threadMembers" ("userId", "unreadCount")',
    'create index "threadPostsByThread" on "threadPosts" ("threadId", sequence)',
    'create index "inboxItemsByFirm" on "inboxItems" ("firmId", sequence)',
    'create index "inboxItemsByEntity" on "inboxItems" ("entityId")',
    // The inbox starts with what is already waiting.
    `insert into "inboxItems" (id, sequence, "firmId", "entityId", kind, "subjectId", "fromId", "createdAt")
      select id, row_number() over (order by "createdAt", id), "firmId", "entityId", kind, id, "fromId", "createdAt"
      from (
        select documents.id, "firmId", "entityId", 'upload' as kind, documents."ownerId" as "fromId", documents."createdAt"
        from documents join entities on entities.id = "entityId"
        where state = 'done' and "isOpenedByStaff" = 0 and category not in ('id', 'address')
        union all
        select "idRounds".id, "idRounds"."firmId", entities.id, 'idCheck', "userId", coalesce("submittedAt", "startedAt")
        from "idRounds" join entities on entities."ownerId" = "userId"
        where status = 'submitted') as waiting`,
  ];
}
