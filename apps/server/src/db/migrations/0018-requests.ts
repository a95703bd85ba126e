import type { Engine } from '../schema';

const RAISE_REVISION =
  'update entities set "obligationsRevision" = "obligationsRevision" + 1 where id = new."entityId";';
const COUNTED = 'update of "missingCount", "toReviewCount", "withdrawnAt"';

/** The work list shows each request's counts, so they make a kept list stale. */
const TRIGGERS: Record<Engine, string[]> = {
  sqlite: [
    `create trigger requests_insert after insert on requests begin ${RAISE_REVISION} end`,
    `create trigger requests_counted after ${COUNTED} on requests begin ${RAISE_REVISION} end`,
  ],
  postgres: [
    `create function raise_revision_for_request() returns trigger language plpgsql as $$ begin
      ${RAISE_REVISION}
      return null;
    end $$`,
    `create trigger requests_counted after insert or ${COUNTED} on requests
      for each row execute function raise_revision_for_request()`,
  ],
};

export function requests(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "requestTemplates" (
      "firmId" ${text} not null references firms,
      id ${text} not null,
      details ${text} not null,
      version integer not null,
      primary key ("firmId", id))`,
    `create table "chasingWordings" (
      "firmId" ${text} primary key references firms,
      wording ${text} not null)`,
    `create table requests (
      id ${text} primary key,
      "entityId" ${text} not null references entities,
      "obligationId" ${text} not null references obligations,
      title ${text} not null,
      message ${text} not null,
      "taxYear" ${text} not null,
      "askedOn" ${text} not null,
      "wantedBy" ${text} not null,
      "missingCount" integer not null,
      "toReviewCount" integer not null,
      "isPaused" integer not null,
      "resumesOn" ${text},
      "sentById" ${text} not null references users,
      "sentAt" ${text} not null,
      "withdrawnAt" ${text})`,
    'create unique index "liveRequests" on requests ("obligationId") where "withdrawnAt" is null',
    'create index "requestsByObligation" on requests ("obligationId")',
    'create index "requestsByEntity" on requests ("entityId", "sentAt")',
    `create table "requestItems" (
      id ${text} primary key,
      "requestId" ${text} not null references requests on delete cascade,
      position integer not null,
      kind ${text} not null,
      label ${text} not null,
      help ${text} not null,
      category ${text} not null,
      state ${text} not null default 'missing',
      "sealedAnswer" ${text},
      "isAnswerReturned" integer not null default 0,
      "sealedReason" ${text},
      "sentById" ${text} references users,
      "sentAt" ${text},
      version integer not null default 1,
      unique ("requestId", position))`,
    `create table "requestUploads" (
      "documentId" ${text} primary key references documents on delete cascade,
      "itemId" ${text} not null references "requestItems" on delete cascade,
      "isByStaff" integer not null,
      "isReturned" integer not null)`,
    'create index "uploadsByItem" on "requestUploads" ("itemId")',
    `create table "chasingEvents" (
      id ${text} primary key,
      sequence integer not null unique,
      "obligationId" ${text} not null references obligations on delete cascade,
      type ${text} not null,
      at ${text} not null,
      "personId" ${text} not null references users,
      "sealedDetails" ${text} not null,
      "documentId" ${text},
      "messageId" ${text},
      channel ${text},
      problem ${text})`,
    'create index "chasingByObligation" on "chasingEvents" ("obligationId", sequence)',
    'create index "chasingByPerson" on "chasingEvents" ("personId")',
    'create index "chasingByMessage" on "chasingEvents" ("messageId") where "messageId" is not null',
    ...TRIGGERS[engine],
  ];
}
