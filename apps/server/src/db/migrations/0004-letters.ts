import type { Engine } from '../schema';

function tables(text: string): string[] {
  return [
    `create table letters (
      id ${text} primary key,
      sequence bigint not null unique,
      "entityId" ${text} not null references entities,
      kind ${text} not null,
      title ${text} not null,
      version integer not null,
      status ${text} not null,
      "documentId" ${text} references documents,
      "docHash" ${text},
      "pageCount" integer,
      "obligationId" ${text} references obligations,
      "replacedById" ${text} references letters,
      "signedAt" ${text},
      "signedOn" ${text},
      "sentById" ${text} not null references users,
      "sentAt" ${text} not null,
      "closedAt" ${text},
      check (("documentId" is null) = ("docHash" is null)))`,
    `create table "letterSigners" (
      "letterId" ${text} not null references letters,
      position integer not null,
      "userId" ${text} not null references users,
      state ${text} not null,
      method ${text},
      "signedName" ${text},
      "signedAt" ${text},
      "signedOn" ${text},
      "scanDocumentId" ${text} references documents,
      "sealedEvidence" ${text},
      "declinedAt" ${text},
      "sealedReason" ${text},
      "removedAt" ${text},
      primary key ("letterId", position),
      check ((state = 'signed') = ("sealedEvidence" is not null)),
      check (state <> 'signed' or "removedAt" is null))`,
    `create table "signedCopies" (
      id ${text} primary key,
      "letterId" ${text} not null references letters,
      "signatureCount" integer not null,
      "storageKey" ${text} not null,
      checksum ${text},
      "sizeBytes" integer not null,
      unique ("letterId", "signatureCount"))`,
    `create table "firmCertificates" (
      "firmId" ${text} not null references firms,
      "firmName" ${text} not null,
      certificate ${text} not null,
      "sealedPrivateKey" ${text} not null,
      "createdAt" ${text} not null,
      primary key ("firmId", "firmName"))`,
  ];
}

const INDEXES = [
  'create index "lettersByEntity" on letters ("entityId", sequence)',
  'create index "lettersByStatus" on letters (status, sequence)',
  'create index "lettersByDocument" on letters ("documentId")',
  `create unique index "letterSignersByUser" on "letterSigners" ("userId", "letterId")
    where "removedAt" is null`,
];

export function letters(engine: Engine): string[] {
  return [...tables(engine === 'postgres' ? 'text collate "C"' : 'text'), ...INDEXES];
}
