import {
  addMonths,
  type CalendarDate,
  DEADLINE_RULES,
  type DeadlineRule,
  type FilingFacts,
  lastFiling,
  RULES,
  rowsOfRule,
  type SeriesRow,
  type StoredDeadline,
} from '@portal/domain';
import type { ExpressionWrapper, SelectQueryBuilder, SqlBool } from 'kysely';
import type { Database, Schema } from '../../db/schema';
import type { ObligationRow } from './rows';

/** The tables whose rows hang on an obligation, which is then never withdrawn. */
export const HOLDERS = ['attachments', 'letters', 'requests', 'threads', 'taxPayments'] as const;

/** A return can be due 18 months after its period ends. Older closed periods cannot come back. */
const REMEMBERED_MONTHS = 24;

export type StoredRow = ObligationRow & { isHeld: SqlBool; hasAmount: SqlBool };

function rowsOf(
  db: Database,
  entityIds: readonly string[],
): SelectQueryBuilder<Schema, 'obligations', StoredRow> {
  return db
    .selectFrom('obligations')
    .selectAll()
    .select((eb) => {
      const isHeldBy = (
        tables: readonly (typeof HOLDERS)[number][],
      ): ExpressionWrapper<Schema, 'obligations', SqlBool> =>
        eb.or(
          tables.map((table) =>
            eb.exists(
              eb.selectFrom(table).select('obligationId').whereRef('obligationId', '=', 'obligations.id'),
            ),
          ),
        );
      return [
        eb.and([eb('doneOn', 'is', null), isHeldBy(HOLDERS)]).as('isHeld'),
        isHeldBy(['taxPayments']).as('hasAmount'),
      ];
    })
    .where('entityId', 'in', entityIds)
    .orderBy('periodEnd')
    .orderBy('id');
}

/** An entity's Companies House obligations, the done and the deleted included. */
export function loadSeries(db: Database, entityId: string): Promise<StoredRow[]> {
  return rowsOf(db, [entityId]).where('rule', 'in', DEADLINE_RULES).execute();
}

/** Every obligation that can bear on what is due from a day onwards. */
export function loadForPlanning(
  db: Database,
  entityIds: readonly string[],
  since: CalendarDate,
): Promise<StoredRow[]> {
  const remembered = addMonths(since, -REMEMBERED_MONTHS);
  return rowsOf(db, entityIds)
    .where((eb) =>
      eb.or([
        eb('rule', 'in', DEADLINE_RULES),
        eb(eb.fn.coalesce('periodEnd', 'dueDate'), '>=', remembered),
        eb('doneOn', 'is', null).and('deletedAt', 'is', null),
      ]),
    )
    .execute();
}

function stateOf(row: ObligationRow): SeriesRow['state'] {
  if (row.deletedAt) return 'deleted';
  return row.doneOn ? 'done' : 'open';
}

export function toStoredDeadline(row: StoredRow): StoredDeadline {
  const hasOwnLabel = row.hasOwnLabel === 1;
  const isWorkedOn = row.note !== '' || row.stage !== 'not_started' || Boolean(row.isHeld);
  return {
    id: row.id,
    rule: row.rule,
    type: row.type,
    action: row.action,
    periodLabel: row.periodLabel,
    periodEnd: row.periodEnd,
    dueDate: row.dueDate,
    dateSource: row.dateSource,
    madeUpTo: row.madeUpTo,
    createdOn: row.createdOn,
    hasOwnLabel,
    hasAmount: Boolean(row.hasAmount),
    isTouched: row.dateSource === 'staff' || hasOwnLabel || isWorkedOn,
    state: stateOf(row),
  };
}

export function seriesRows(stored: readonly StoredRow[], rule: DeadlineRule): SeriesRow[] {
  return rowsOfRule(stored.map(toStoredDeadline), rule);
}

/** The facts, with each last filing brought up to what has been marked done. */
export function withLastFilings<Facts extends FilingFacts>(
  facts: Facts,
  stored: readonly StoredRow[],
): Facts {
  const filings = DEADLINE_RULES.map((rule) => [
    RULES[rule].lastFiling,
    lastFiling({ rule, facts, rows: seriesRows(stored, rule) }),
  ]);
  return { ...facts, ...Object.fromEntries(filings) };
}
