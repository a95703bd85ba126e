import type { WorkSummary } from '@portal/contract';
import { januaryDeadline, type OpenStage, weeksAhead } from '@portal/domain';
import type { Work } from './find-work';

function noCounts(): Record<OpenStage, number> {
  return { not_started: 0, waiting_for_client: 0, in_progress: 0, awaiting_approval: 0 };
}

/** Each count ignores its own filter, so that it says what choosing it would show. */
export function summariseWork({ today, open, matching, isInScope, isAtStage, isInDates }: Work): WorkSummary {
  const stages = noCounts();
  const overdue = noCounts();
  const weeks = weeksAhead(today).map((week) => ({ ...week, stages: noCounts() }));
  const january = { dueDate: januaryDeadline(today), count: 0 };

  let dueDate = '';
  let bar: typeof overdue | undefined;
  for (const row of open) {
    if (row.dueDate !== dueDate) {
      dueDate = row.dueDate;
      bar = dueDate < today ? overdue : weeks.find(({ to }) => dueDate <= to)?.stages;
    }
    if (row.type === 'self_assessment' && row.action === 'file' && dueDate <= january.dueDate)
      january.count += 1;
    if (!isInScope(row)) continue;
    if (isInDates(row)) stages[row.stage] += 1;
    if (bar && isAtStage(row)) bar[row.stage] += 1;
  }

  const entities = new Set<object>();
  for (const row of matching) entities.add(row.entity);
  return { today, total: matching.length, entityCount: entities.size, stages, overdue, weeks, january };
}
