import type { Engine } from '../schema';

export function feedsAndAccent(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "calendarFeeds" (
      "userId" ${text} primary key references users,
      "sessionId" ${text} not null,
      "tokenHash" ${text} not null unique,
      "createdAt" ${text} not null)`,
    `alter table firms add column accent ${text}`,
    `alter table installation add column "auditSeal" ${text}`,
    'create index "auditByActor" on "auditLog" ("actorId", sequence) where "actorId" is not null',
    'create index "auditBySubject" on "auditLog" ("subjectId", sequence)',
    'create index "auditByRelated" on "auditLog" ("relatedId", sequence)',
  ];
}
