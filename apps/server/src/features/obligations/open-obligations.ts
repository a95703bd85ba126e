import type { EntitySummary } from '@portal/contract';
import { addDays, type CalendarDate, DUE_SOON_DAYS, statusOn } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Schema } from '../../db/schema';

type Query<Output> = SelectQueryBuilder<Schema, 'obligations', Output>;

/** Worded as the partial index is, so that years of finished work cost nothing. */
export function openObligations(db: Database): Query<object> {
  return db.selectFrom('obligations').where('doneOn', 'is', null).where('deletedAt', 'is', null);
}

export function entityIdsOverdue(db: Database, today: CalendarDate): Query<{ entityId: string }> {
  return openObligations(db).select('entityId').where('dueDate', '<', today);
}

export function entityIdsDueSoon(db: Database, today: CalendarDate): Query<{ entityId: string }> {
  return openObligations(db)
    .select('entityId')
    .where('dueDate', '>=', today)
    .where('dueDate', '<=', addDays(today, DUE_SOON_DAYS));
}

export type Workload = Pick<EntitySummary, 'overdueCount' | 'nextTask'>;

/** By entity id. An entity with nothing open has no entry. */
export async function loadWorkloads(
  db: Database,
  entityIds: readonly string[],
  today: CalendarDate,
): Promise<Map<string, Workload>> {
  const rows = await openObligations(db)
    .select(['entityId', 'rule', 'type', 'action', 'periodLabel', 'dueDate', 'status'])
    .where('entityId', 'in', entityIds)
    .orderBy('entityId')
    .orderBy('dueDate')
    .orderBy('id')
    .execute();

  const workloads = new Map<string, Workload>();
  for (const { entityId, ...task } of rows) {
    const status = statusOn(today, task);
    const workload = workloads.get(entityId) ?? { overdueCount: 0, nextTask: { ...task, status } };
    if (status === 'overdue') workload.overdueCount += 1;
    workloads.set(entityId, workload);
  }
  return workloads;
}
