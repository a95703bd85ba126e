import type { Engine } from '../schema';

function tables(text: string): string[] {
  return [
    `create table documents (
      id ${text} primary key,
      sequence bigint not null unique,
      "entityId" ${text} not null references entities,
      "ownerId" ${text} not null references users,
      title ${text} not null,
      "searchText" ${text} not null,
      category ${text} not null,
      "taxYear" ${text} not null,
      state ${text} not null,
      "storageKey" ${text} not null,
      mime ${text},
      "sizeBytes" integer not null,
      sha256 ${text},
      "contentChecksum" ${text},
      thumbnail ${text} not null,
      "thumbnailChecksum" ${text},
      "thumbnailAttempts" integer not null,
      "pageCount" integer,
      "isFirmOnly" integer not null,
      "isOpenedByStaff" integer not null,
      version integer not null,
      "createdAt" ${text} not null,
      check ((state = 'done') = ("contentChecksum" is not null)))`,
    `create table attachments (
      "obligationId" ${text} not null references obligations,
      "documentId" ${text} not null references documents,
      "entityId" ${text} not null references entities,
      primary key ("obligationId", "documentId"))`,
    `create table "storedReplies" (
      "userId" ${text} not null references users,
      key ${text} not null,
      "requestHash" ${text} not null,
      "sealedReply" ${text} not null,
      "createdAt" ${text} not null,
      primary key ("userId", key))`,
  ];
}

const INDEXES = [
  'create index "documentsByEntity" on documents ("entityId", state, sequence)',
  'create index "documentsByProgress" on documents (thumbnail, state, sequence)',
  'create index "attachmentsByDocument" on attachments ("documentId")',
  'create index "attachmentsByEntity" on attachments ("entityId")',
  'create index "storedRepliesByAge" on "storedReplies" ("createdAt")',
];

function raiseRevision(row: 'new' | 'old'): string {
  return `update entities set "obligationsRevision" = "obligationsRevision" + 1 where id = ${row}."entityId";`;
}

const IS_SHOWN_DIFFERENTLY = 'old.state <> new.state or old."isFirmOnly" <> new."isFirmOnly"';

/** An obligation shows its documents, so these too make a kept dashboard stale. */
const TRIGGERS: Record<Engine, string[]> = {
  sqlite: [
    `create trigger attachments_insert after insert on attachments begin ${raiseRevision('new')} end`,
    `create trigger attachments_delete after delete on attachments begin ${raiseRevision('old')} end`,
    `create trigger documents_update after update on documents when ${IS_SHOWN_DIFFERENTLY}
      begin ${raiseRevision('new')} end`,
  ],
  postgres: [
    `create trigger attachments_change after insert or delete on attachments
      for each row execute function raise_obligations_revision()`,
    `create trigger documents_update after update on documents
      for each row when (${IS_SHOWN_DIFFERENTLY}) execute function raise_obligations_revision()`,
  ],
};

export function documents(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [...tables(text), ...INDEXES, ...TRIGGERS[engine]];
}
