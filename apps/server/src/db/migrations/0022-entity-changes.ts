import type { Engine } from '../schema';

function noteChange(row: string): string {
  return `insert into "entityChanges" (sequence, "entityId")
    values ((select coalesce(max(sequence), 0) + 1 from "entityChanges"), ${row}.id)
    on conflict ("entityId") do update set sequence = excluded.sequence;`;
}

/** An update that alters nothing still sets off the entity's own trigger. */
const TOUCH = 'update entities set version = version where id';

const WATCHED = [
  { name: 'note_entity_added', event: 'insert on entities', action: noteChange('new') },
  { name: 'note_entity_changed', event: 'update on entities', action: noteChange('new') },
  { name: 'note_entity_removed', event: 'delete on entities', action: noteChange('old') },
  { name: 'note_link_added', event: 'insert on "entityClients"', action: `${TOUCH} = new."entityId";` },
  { name: 'note_link_removed', event: 'delete on "entityClients"', action: `${TOUCH} = old."entityId";` },
  {
    name: 'note_contact_changed',
    event: 'update of "searchText" on users',
    action: `${TOUCH} in (select "entityId" from "entityClients" where "userId" = new.id);`,
  },
];

const TRIGGERS: Record<Engine, string[]> = {
  sqlite: WATCHED.map(
    ({ name, event, action }) => `create trigger ${name} after ${event} begin ${action} end`,
  ),
  postgres: WATCHED.flatMap(({ name, event, action }) => [
    `create function ${name}() returns trigger language plpgsql as $$ begin ${action} return null; end $$`,
    `create trigger ${name} after ${event} for each row execute function ${name}()`,
  ]),
};

/** The later columns of each are there to be read or filtered by, so that the table's wide rows stay on the disk. */
const INDEXES = [
  `create index "openObligationsByEntity" on obligations
    ("entityId", "doneOn", "deletedAt", "dueDate", id, type, action, rule, "periodLabel", status, stage)
    where "doneOn" is null and "deletedAt" is null`,
  'drop index "usersByName"',
  'create index "usersByName" on users ("firmId", "sortName", id, "searchText")',
  'create index "peopleWhoLeft" on users ("firmId", "sortName", id) where "leftAt" is not null',
  `create index "currentCompanies" on entities ("firmId", id, "companyNumber", "endedOn")
    where "companyNumber" is not null and "endedOn" is null`,
  'drop index "invoicesOwed"',
  'create index "invoicesOwed" on invoices ("firmId", sequence, "dueDate", "entityId") where "balancePence" > 0',
  `create index "reportsByTitle" on documents (category, "entityId", "taxYear", "searchText") where category = 'report'`,
];

export function entityChanges(engine: Engine): string[] {
  const [text, integer] = engine === 'postgres' ? ['text collate "C"', 'bigint'] : ['text', 'integer'];
  return [
    `create table "entityChanges" (sequence ${integer} primary key, "entityId" ${text} not null unique)`,
    ...TRIGGERS[engine],
    ...INDEXES,
  ];
}
