import { type CalendarDate, leftToPayPence, type Pence } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { KeptByEntity } from '../../core/kept-by-entity';
import type { Row } from '../../db/schema';
import { openTaxDetails } from '../tax-payments';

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
  /** Worked out when first wanted, and again each day. */
  riskScore: number;
  scoredOn: CalendarDate | null;
};
export type DuePosition = Pick<WorkRow, 'id' | 'dueDate'> & { entity: Pick<WorkEntity, 'sortName'> };

export function byDueDate(one: DuePosition, other: DuePosition): number {
  if (one.dueDate !== other.dueDate) return one.dueDate < other.dueDate ? -1 : 1;
  if (one.entity.sortName !== other.entity.sortName)
    return one.entity.sortName < other.entity.sortName ? -1 : 1;
  return one.id === other.id ? 0 : one.id < other.id ? -1 : 1;
}

export type KeptWork = KeptByEntity<WorkRow>;

/** A firm's open obligations, or those done since a date, in order of due date. */
export function keepWork(deps: Dependencies, firmId: string, doneSince?: CalendarDate): KeptWork {
  const { db, keys } = deps;
  /** Dates and labels repeat by the thousand, so each is held once. */
  const texts = new Map<string, string>();
  function shared<Text extends string>(text: Text): Text {
    if (!texts.has(text)) texts.set(text, text);
    return texts.get(text) as Text;
  }

  async function load(entityIds: string[]): Promise<WorkRow[]> {
    const entities = await db
      .selectFrom('entities')
      .select([...ENTITY_COLUMNS, 'firmId'])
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
    const byId = new Map(
      entities.flatMap(({ firmId: owner, ...entity }) => (owner === firmId ? [[entity.id, entity]] : [])),
    );
    return obligations.flatMap((row) => {
      const entity = byId.get(row.entityId);
      if (!entity) return [];
      return {
        id: row.id,
        entityId: entity.id,
        entity,
        type: shared(row.type),
        action: shared(row.action),
        rule: row.rule && shared(row.rule),
        periodLabel: shared(row.periodLabel),
        dueDate: shared(row.dueDate),
        doneOn: row.doneOn,
        stage: shared(row.stage),
        riskScore: 0,
        scoredOn: null,
        missingCount: row.doneOn ? 0 : (row.missingCount ?? 0),
        unpaidPence: row.doneOn ? null : leftToPayPence(openTaxDetails(keys, row.id, row.sealedDetails)),
      };
    });
  }

  return new KeptByEntity<WorkRow>(deps, firmId, load, byDueDate);
}
