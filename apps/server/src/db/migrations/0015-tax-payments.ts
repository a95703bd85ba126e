import type { Engine } from '../schema';

const RAISE_REVISION = `update entities set "obligationsRevision" = "obligationsRevision" + 1
  where id = (select "entityId" from obligations where id = new."obligationId");`;

/** The work list weighs what is left to pay, so that too makes a kept list stale. */
const TRIGGERS: Record<Engine, string[]> = {
  sqlite: ['insert', 'update'].map(
    (event) =>
      `create trigger "taxPayments_${event}" after ${event} on "taxPayments" begin ${RAISE_REVISION} end`,
  ),
  postgres: [
    `create function raise_revision_for_payment() returns trigger language plpgsql as $$ begin
      ${RAISE_REVISION}
      return null;
    end $$`,
    `create trigger "taxPayments_change" after insert or update on "taxPayments"
      for each row execute function raise_revision_for_payment()`,
  ],
};

export function taxPayments(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `create table "taxPayments" (
      "obligationId" ${text} primary key references obligations on delete cascade,
      "sealedDetails" ${text} not null,
      "isSettled" integer not null,
      version integer not null)`,
    ...TRIGGERS[engine],
  ];
}
