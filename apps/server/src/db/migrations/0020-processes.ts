import type { Engine } from '../schema';

export function processes(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "sharedState" (
      "keyHash" ${text} primary key,
      "sealedValue" ${text} not null,
      "expiresAt" ${text} not null)`,
    'create index "sharedStateByExpiry" on "sharedState" ("expiresAt")',
  ];
}
