import type { Page, WorkFilters, WorkItem } from '@portal/contract';
import { type CalendarDate, statusOn, workStageOf } from '@portal/domain';
import type { Database } from '../../db/schema';
import { loadApprovals } from './approvals';
import { candidatesOf, type Work } from './find-work';
import type { WorkRow } from './kept-work';
import { pageOfWork, penaltyOf, riskScorer } from './order-work';

/** Filed work has no risk, so it always goes by due date. */
export function orderedWork(
  work: Work,
  { sort, stage, ...position }: WorkFilters & { cursor?: string; limit: number },
): Page<WorkRow> {
  const isByRisk = sort === 'risk' && stage !== 'filed';
  const scoreOf = isByRisk ? riskScorer(work.today) : undefined;
  return pageOfWork(candidatesOf(work), scoreOf, position);
}

async function loadStaffNames(db: Database, rows: readonly WorkRow[]): Promise<Map<string | null, string>> {
  const ids = [...new Set(rows.flatMap(({ entity }) => entity.accountantId ?? []))];
  if (ids.length === 0) return new Map();
  const staff = await db.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute();
  return new Map(staff.map(({ id, name }) => [id, name]));
}

export async function toWorkItems(
  db: Database,
  rows: readonly WorkRow[],
  today: CalendarDate,
): Promise<WorkItem[]> {
  if (rows.length === 0) return [];
  const [staffNames, approvals] = await Promise.all([loadStaffNames(db, rows), loadApprovals(db, rows)]);
  return rows.map((row) => {
    const { id, entityId, entity, type, action, rule, periodLabel, dueDate, doneOn, missingCount } = row;
    return {
      id,
      entityId,
      type,
      action,
      rule,
      periodLabel,
      dueDate,
      doneOn,
      missingCount,
      status: statusOn(today, { status: row.doneOn ? 'done' : 'pending', dueDate: row.dueDate }),
      stage: workStageOf(row),
      entityName: entity.name,
      accountantName: staffNames.get(entity.accountantId) ?? null,
      isApproved: approvals.get(row.id) === 'approved',
      penaltyPence: penaltyOf(row, today),
    };
  });
}
