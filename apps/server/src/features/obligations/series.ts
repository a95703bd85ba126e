import {
  type CalendarDate,
  type DeadlinePlan,
  type DeadlineStep,
  type Planning,
  planDeadlines,
  RULES,
  type RuledDeadline,
} from '@portal/domain';
import { BANK_HOLIDAYS } from '../../core/bank-holidays';
import type { Tx } from '../../core/transaction';
import { insertAll } from '../../db/insert-all';
import type { Row } from '../../db/schema';
import { deadlineFactsOf, rememberedDueDates } from './deadline-facts';
import { insertRows, newRow, type ObligationRow, type Owner, recordChange, updateRow } from './rows';
import { loadForPlanning, type StoredRow, toStoredDeadline } from './stored-series';

type Entity = Row<'entities'>;
type Occasion = Pick<Planning, 'haveFactsChanged' | 'registerDueDates' | 'formerAccounts' | 'filingRules'>;

export interface EntityPlan extends DeadlinePlan {
  entity: Entity;
  stored: readonly StoredRow[];
}

export function planFrom(
  entity: Entity,
  stored: readonly StoredRow[],
  today: CalendarDate,
  occasion: Occasion,
): EntityPlan {
  if (entity.endedOn) return { entity, stored, steps: [], rollsOn: null };
  const plan = planDeadlines({
    ...occasion,
    facts: deadlineFactsOf(entity),
    rows: stored.map(toStoredDeadline),
    today,
    rollsOn: entity.rollsOn,
    holidays: BANK_HOLIDAYS,
    registerDueDates:
      occasion.registerDueDates ?? (occasion.haveFactsChanged ? rememberedDueDates(entity, today) : {}),
  });
  return { ...plan, entity, stored };
}

/** What would bring an entity's deadlines into line. Nothing is written. */
export async function planFor(
  { db, today }: Pick<Tx, 'db' | 'today'>,
  entity: Entity,
  occasion: Occasion,
): Promise<EntityPlan> {
  const since = entity.rollsOn && entity.rollsOn < today ? entity.rollsOn : today;
  return planFrom(entity, await loadForPlanning(db, [entity.id], since), today, occasion);
}

function rowFor(tx: Tx, entityId: string, deadline: RuledDeadline): ObligationRow {
  return newRow(tx, entityId, { hasOwnLabel: 0, note: '', doneOn: null, ...deadline });
}

function addedRows(
  tx: Tx,
  { entity, steps }: { entity: Owner; steps: readonly DeadlineStep[] },
): ObligationRow[] {
  return steps.flatMap((step) => (step.change === 'add' ? rowFor(tx, entity.id, step.deadline) : []));
}

/** For entities that are being created, whose own audit row stands for their first deadlines. */
export function saveFirstDeadlines(tx: Tx, plans: readonly EntityPlan[]): Promise<void> {
  return insertAll(
    tx.db,
    'obligations',
    plans.flatMap((plan) => addedRows(tx, plan)),
  );
}

async function changeStoredRow(tx: Tx, { entity, stored }: EntityPlan, step: DeadlineStep): Promise<void> {
  if (step.change === 'add' || step.change === 'keep') return;
  const row = stored.find(({ id }) => id === step.row.id);
  if (!row) throw new Error(`The series has no obligation ${step.row.id}.`);
  if ('deadline' in step) {
    await updateRow(
      tx,
      entity,
      row,
      step.deadline,
      step.change === 'move' ? 'obligation.moved' : 'obligation.adopted',
    );
  } else if (step.change === 'settle') {
    await updateRow(tx, entity, row, { doneOn: tx.today, madeUpTo: step.madeUpTo }, 'obligation.done');
  } else {
    // Unlike a deletion by staff this leaves no tombstone, so the period can come back.
    await tx.db.deleteFrom('obligations').where('id', '=', row.id).execute();
    await recordChange(tx, entity, row.id, 'obligation.withdrawn');
  }
}

/** As a tombstone, which no screen shows: these accounts were never a deadline here, and their filing day is unknown. */
async function keepAccountsEnd(tx: Tx, entityId: string, end: CalendarDate): Promise<void> {
  const rule = 'annual_accounts';
  const period = { periodEnd: end, periodLabel: RULES[rule].label(end), dueDate: end };
  const row = rowFor(tx, entityId, { rule, type: rule, action: 'file', dateSource: 'rule', ...period });
  await insertAll(tx.db, 'obligations', [{ ...row, madeUpTo: end, deletedAt: row.updatedAt }]);
}

/** Additions, which are nearly all that a night brings, go in together. */
export async function carryOut(tx: Tx, plans: readonly EntityPlan[]): Promise<void> {
  const added: { row: ObligationRow; firmId: string }[] = [];
  const idsByRollDate = new Map<CalendarDate | null, string[]>();
  for (const plan of plans) {
    const { id, firmId } = plan.entity;
    for (const step of plan.steps) await changeStoredRow(tx, plan, step);
    if (plan.displacedEnd) await keepAccountsEnd(tx, id, plan.displacedEnd);
    added.push(...addedRows(tx, plan).map((row) => ({ row, firmId })));
    if (plan.rollsOn || plan.entity.rollsOn)
      idsByRollDate.set(plan.rollsOn, [...(idsByRollDate.get(plan.rollsOn) ?? []), id]);
  }

  await insertRows(tx, added);
  for (const [rollsOn, ids] of idsByRollDate) {
    await tx.db.updateTable('entities').set({ rollsOn }).where('id', 'in', ids).execute();
  }
}

/** Brings an entity's deadlines into line with its facts, its services and the date. Returns how many rows changed. */
export async function syncSeries(tx: Tx, entity: Entity, occasion: Occasion): Promise<number> {
  const plan = await planFor(tx, entity, occasion);
  await carryOut(tx, [plan]);
  return plan.steps.filter(({ change }) => change !== 'keep').length;
}
