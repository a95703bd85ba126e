import type { Engine } from '../schema';

export function idChecks(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "documentHolds" (
      "documentId" ${text} not null references documents,
      "holderId" ${text} not null,
      primary key ("documentId", "holderId"))`,
    `create table "idRounds" (
      id ${text} primary key,
      sequence bigint not null unique,
      "firmId" ${text} not null references firms,
      "userId" ${text} not null references users,
      status ${text} not null,
      "idDocId" ${text} references documents,
      "addressDocId" ${text} references documents,
      "lastDocumentSequence" bigint not null,
      "sealedReason" ${text},
      "reviewedBy" ${text} references users,
      "startedAt" ${text} not null,
      "submittedAt" ${text},
      "checkedOn" ${text},
      check (("idDocId" is null) = ("addressDocId" is null)),
      check ((status = 'rejected') = ("sealedReason" is not null)))`,
    `create table "riskRecords" (
      "userId" ${text} primary key references users,
      "sealedAssessment" ${text} not null,
      "idExpiresOn" ${text},
      "reviewOn" ${text},
      version integer not null)`,
    'create index "idRoundsByUser" on "idRounds" ("userId", sequence)',
    'create index "idRoundsByStatus" on "idRounds" ("firmId", status, sequence)',
    'create index "riskRecordsByReview" on "riskRecords" ("reviewOn")',
  ];
}
