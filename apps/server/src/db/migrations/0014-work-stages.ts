import type { Engine } from '../schema';

function stageByApproval(stage: string, letterStatus: string): string {
  return `update obligations set stage = '${stage}'
    where id in (select "obligationId" from letters where status = '${letterStatus}')`;
}

const SHOWN_COLUMNS = 'name, "searchText", "accountantId", "isPublic", kind';
const RAISE_REVISION =
  'update entities set "obligationsRevision" = "obligationsRevision" + 1 where id = new.id;';

/** The work list shows these columns beside each obligation, so they too make a kept list stale. */
const TRIGGERS: Record<Engine, string[]> = {
  sqlite: [
    `create trigger entities_shown after update of ${SHOWN_COLUMNS} on entities begin ${RAISE_REVISION} end`,
  ],
  postgres: [
    `create function raise_own_revision() returns trigger language plpgsql as $$ begin
      ${RAISE_REVISION}
      return null;
    end $$`,
    `create trigger entities_shown after update of ${SHOWN_COLUMNS} on entities
      for each row execute function raise_own_revision()`,
  ],
};

export function workStages(engine: Engine): string[] {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return [
    `alter table obligations add column stage ${text} not null default 'not_started'`,
    stageByApproval('in_progress', 'signed'),
    stageByApproval('awaiting_approval', 'sent'),
    ...TRIGGERS[engine],
  ];
}
