import type { Engine } from '../schema';

export function taxPayments(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "taxPayments" (
      "obligationId" ${text} primary key references obligations on delete cascade,
      "sealedDetails" ${text} not null,
      "isSettled" integer not null,
      version integer not null)`,
  ];
}
