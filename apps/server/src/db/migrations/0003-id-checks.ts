import type { Engine } from '../schema';

export function idChecks(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "documentHolds" (
      "documentId" ${text} not null references documents,
      "holderId" ${text} not null,
      primary key ("documentId", "holderId"))`,
  ];
}
