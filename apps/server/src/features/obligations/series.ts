import {
  type CalendarDate,
  DEADLINE_RULES,
  type DeadlineRule,
  type FilingFacts,
  lastFiling,
  nextDeadline,
  planSeries,
  RULES,
  registerDeadline,
  type SeriesChange,
  type SeriesRow,
} from '@portal/domain';
import type { SqlBool } from 'kysely';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { insertRow, type ObligationRow, type Owner, recordChange, updateRow } from './rows';

/** The due dates that Companies House gives, which win over the rules' own. */
export type RegisterDueDates = Partial<Record<DeadlineRule, CalendarDate | null>>;

/** What the register said of a company when it was last imported. */
export interface RegisterReading extends FilingFacts {
  name: string;
  dueDates: RegisterDueDates;
}

export function registerReadingOf(entity: Row<'entities'>): RegisterReading | null {
  return entity.registerReading === null ? null : JSON.parse(entity.registerReading);
}

/** The register's due date holds whenever the facts lead to the same deadline as the register's own did. */
function rememberedDueDate(
  entity: Row<'entities'>,
  rule: DeadlineRule,
  today: CalendarDate,
): CalendarDate | null | undefined {
  const reading = registerReadingOf(entity);
  const [theirs, ours] = [reading, filingFactsOf(entity)].map(
    (facts) => facts && nextDeadline(rule, facts, today),
  );
  return theirs && theirs.periodEnd === ours?.periodEnd ? reading?.dueDates[rule] : null;
}

export function filingFactsOf(entity: Row<'entities'>): FilingFacts {
  const { kind, yearEnd, incorporatedOn, lastAccountsTo, lastConfirmationOn, registerStatus } = entity;
  const isPublic = entity.isPublic === 1;
  return { kind, isPublic, yearEnd, incorporatedOn, lastAccountsTo, lastConfirmationOn, registerStatus };
}

type StoredRow = ObligationRow & { hasDocuments: SqlBool };

/** Every obligation that a rule made for an entity, the done and the deleted included. */
export function loadSeries(db: Database, entityId: string): Promise<StoredRow[]> {
  return db
    .selectFrom('obligations')
    .selectAll()
    .select((eb) =>
      eb
        .exists(
          eb.selectFrom('attachments').select('documentId').whereRef('obligationId', '=', 'obligations.id'),
        )
        .as('hasDocuments'),
    )
    .where('entityId', '=', entityId)
    .where('rule', 'in', DEADLINE_RULES)
    .orderBy('periodEnd')
    .execute();
}

function stateOf(row: ObligationRow): SeriesRow['state'] {
  if (row.deletedAt) return 'deleted';
  return row.doneOn ? 'done' : 'open';
}

export function seriesRows(stored: readonly StoredRow[], rule: DeadlineRule): SeriesRow[] {
  return stored.flatMap((row) => {
    if (row.rule !== rule || !row.periodEnd) return [];
    const { id, periodEnd, dueDate, dateSource, madeUpTo, createdOn } = row;
    const isTouched =
      dateSource === 'staff' || row.hasOwnLabel === 1 || row.note !== '' || Boolean(row.hasDocuments);
    return { id, periodEnd, dueDate, dateSource, madeUpTo, createdOn, isTouched, state: stateOf(row) };
  });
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

async function apply(
  tx: Tx,
  entity: Owner,
  rule: DeadlineRule,
  stored: readonly StoredRow[],
  step: SeriesChange,
): Promise<void> {
  if (step.change === 'add') {
    const periodLabel = RULES[rule].label(step.deadline.periodEnd);
    const fixed = { type: rule, action: 'file', hasOwnLabel: 0, note: '', doneOn: null } as const;
    await insertRow(tx, entity, { ...fixed, ...step.deadline, rule, periodLabel });
    return;
  }

  const row = stored.find(({ id }) => id === step.id);
  if (!row) throw new Error(`The series has no obligation ${step.id}.`);
  if (step.change === 'move') {
    const periodLabel = row.hasOwnLabel ? row.periodLabel : RULES[rule].label(step.deadline.periodEnd);
    await updateRow(tx, entity, row, { ...step.deadline, periodLabel }, 'obligation.moved');
  } else if (step.change === 'settle') {
    await updateRow(tx, entity, row, { doneOn: tx.today, madeUpTo: step.madeUpTo }, 'obligation.done');
  } else {
    // Unlike a deletion by staff this leaves no tombstone, so the period can come back.
    await tx.db.deleteFrom('obligations').where('id', '=', row.id).execute();
    await recordChange(tx, entity, row.id, 'obligation.withdrawn');
  }
}

/** Leaves each series with the one open deadline that should follow. Returns how many rows changed. */
export async function syncSeries(
  tx: Tx,
  entity: Row<'entities'>,
  options: {
    haveFactsChanged: boolean;
    registerDueDates?: RegisterDueDates;
    rules?: readonly DeadlineRule[];
  },
): Promise<number> {
  if (entity.endedOn) return 0;
  const { haveFactsChanged, registerDueDates, rules = DEADLINE_RULES } = options;
  const { today } = tx;
  const facts = filingFactsOf(entity);
  const stored = await loadSeries(tx.db, entity.id);
  let changeCount = 0;

  for (const rule of rules) {
    const isEdit = haveFactsChanged && !registerDueDates;
    const dueDate = isEdit ? rememberedDueDate(entity, rule, today) : registerDueDates?.[rule];
    const register = dueDate && registerDeadline(rule, facts, dueDate, today);
    const rows = seriesRows(stored, rule);
    for (const step of planSeries({ rule, facts, rows, today, haveFactsChanged, register })) {
      await apply(tx, entity, rule, stored, step);
      changeCount += 1;
    }
  }
  return changeCount;
}
