import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { type CalendarDate, leftToPayPence, type Pence } from '@portal/domain';
import { sql } from 'kysely';
import type { Dependencies } from '../../core/dependencies';
import { compileOnce } from '../../db/compile-once';
import type { Row } from '../../db/schema';
import { openTaxDetails } from '../tax-payments';

const ENTITIES_A_QUERY = 500;
const ENTITY_COLUMNS = ['id', 'name', 'sortName', 'accountantId', 'isPublic', 'companyNumber'] as const;
const COLUMNS = [
  'id',
  'entityId',
  'type',
  'action',
  'rule',
  'periodLabel',
  'dueDate',
  'doneOn',
  'stage',
] as const;

type WorkEntity = Pick<Row<'entities'>, (typeof ENTITY_COLUMNS)[number]>;
export type WorkRow = Pick<Row<'obligations'>, (typeof COLUMNS)[number]> & {
  entity: WorkEntity;
  missingCount: number;
  unpaidPence: Pence | null;
};
export type DuePosition = Pick<WorkRow, 'id' | 'dueDate'> & { entity: Pick<WorkEntity, 'sortName'> };

export function byDueDate(one: DuePosition, other: DuePosition): number {
  if (one.dueDate !== other.dueDate) return one.dueDate < other.dueDate ? -1 : 1;
  if (one.entity.sortName !== other.entity.sortName)
    return one.entity.sortName < other.entity.sortName ? -1 : 1;
  return one.id === other.id ? 0 : one.id < other.id ? -1 : 1;
}

/** One string, since thousands of rows take several times as long to fetch. A filter scans the table, in half an index's time. */
const selectRevisions = compileOnce((db, firmId: string) =>
  db.selectFrom('entities').select(({ fn }) =>
    fn
      .agg<string | null>('string_agg', [sql`id || ' ' || "obligationsRevision"`, sql.lit(',')])
      .filterWhere('firmId', '=', firmId)
      .as('revisions'),
  ),
);

/** The entities that were added, changed or removed between two readings. */
function changedEntityIds(before: string[], after: string[]): Set<string> {
  // Both engines keep to the same order from one reading to the next for nearly every row.
  const was = new Set(before.filter((entry, index) => entry !== after[index]));
  const is = new Set(after.filter((entry, index) => entry !== before[index]));
  const changed = [
    ...[...was].filter((entry) => !is.has(entry)),
    ...[...is].filter((entry) => !was.has(entry)),
  ];
  return new Set(changed.map((entry) => entry.slice(0, entry.indexOf(' '))));
}

/**
 * A firm's open obligations, or those done since a date, in order of due date. Every read first asks the database
 * for each entity's revision and reloads those that changed, so it is never stale, whichever process writes.
 */
export class KeptWork {
  private rows: readonly WorkRow[] = [];
  private revisions = '';
  private entries: string[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  /** Dates and labels repeat by the thousand, so each is held once. */
  private readonly texts = new Map<string, string>();

  constructor(
    private readonly deps: Pick<Dependencies, 'db' | 'keys'>,
    private readonly firmId: string,
    private readonly doneSince?: CalendarDate,
  ) {}

  read(): Promise<readonly WorkRow[]> {
    const reading = this.turn.then(() => this.refresh());
    this.turn = reading.catch(() => {});
    return reading;
  }

  private async refresh(): Promise<readonly WorkRow[]> {
    const revisions = (await selectRevisions(this.deps.db, this.firmId))[0]?.revisions ?? '';
    if (revisions === this.revisions) return this.rows;

    const entries = revisions ? revisions.split(',') : [];
    const changed = changedEntityIds(this.entries, entries);
    const rows = this.rows.filter((row) => !changed.has(row.entityId));
    const entityIds = [...changed];
    for (let start = 0; start < entityIds.length; start += ENTITIES_A_QUERY) {
      if (start > 0) await yieldToRequests();
      for (const row of await this.load(entityIds.slice(start, start + ENTITIES_A_QUERY))) rows.push(row);
    }
    this.rows = rows.sort(byDueDate);
    this.revisions = revisions;
    this.entries = entries;
    return rows;
  }

  private async load(entityIds: string[]): Promise<WorkRow[]> {
    const {
      deps: { db, keys },
      doneSince,
    } = this;
    const entities = await db
      .selectFrom('entities')
      .select(ENTITY_COLUMNS)
      .where('id', 'in', entityIds)
      .execute();
    const obligations = await db
      .selectFrom('obligations')
      .leftJoin('taxPayments', 'taxPayments.obligationId', 'obligations.id')
      .select([...COLUMNS, 'sealedDetails'])
      .select((eb) =>
        eb
          .selectFrom('requests')
          .select('missingCount')
          .whereRef('requests.obligationId', '=', 'obligations.id')
          .where('withdrawnAt', 'is', null)
          .as('missingCount'),
      )
      .where('entityId', 'in', entityIds)
      .where((eb) => (doneSince ? eb('doneOn', '>=', doneSince) : eb('doneOn', 'is', null)))
      .where('deletedAt', 'is', null)
      .execute();
    const byId = new Map(entities.map((entity) => [entity.id, entity]));
    return obligations.flatMap((row) => {
      const entity = byId.get(row.entityId);
      if (!entity) return [];
      return {
        id: row.id,
        entityId: entity.id,
        entity,
        type: this.shared(row.type),
        action: this.shared(row.action),
        rule: row.rule && this.shared(row.rule),
        periodLabel: this.shared(row.periodLabel),
        dueDate: this.shared(row.dueDate),
        doneOn: row.doneOn,
        stage: this.shared(row.stage),
        missingCount: row.doneOn ? 0 : (row.missingCount ?? 0),
        unpaidPence: row.doneOn ? null : leftToPayPence(openTaxDetails(keys, row.id, row.sealedDetails)),
      };
    });
  }

  private shared<Text extends string>(text: Text): Text {
    if (!this.texts.has(text)) this.texts.set(text, text);
    return this.texts.get(text) as Text;
  }
}
