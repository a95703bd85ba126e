import type { WorkSummary } from '@portal/contract';
import { type CalendarDate, januaryDeadline, type OpenStage, weeksAhead } from '@portal/domain';
import type { Kept } from '../../core/kept-by-entity';
import { firstIndexWhere } from '../../core/sorted';
import { isTaxReturn, type Work } from './find-work';
import type { WorkRow } from './kept-work';

function noCounts(): Record<OpenStage, number> {
  return { not_started: 0, waiting_for_client: 0, in_progress: 0, awaiting_approval: 0 };
}

type Totals = Pick<WorkSummary, 'total' | 'entityCount'>;

/** Visits the rows in scope of the entities that were searched for, and counts those that pass every filter. */
function countMatching({ byEntity }: Kept<WorkRow>, work: Work, visit?: (row: WorkRow) => void): Totals {
  const { entityIds, isInScope, isAtStage, isInDates } = work;
  let [total, entityCount] = [0, 0];
  for (const rows of entityIds?.map((id) => byEntity.get(id) ?? []) ?? byEntity.values()) {
    const before = total;
    for (const row of rows) {
      if (!isInScope(row)) continue;
      visit?.(row);
      if (isAtStage(row) && isInDates(row)) total += 1;
    }
    if (total > before) entityCount += 1;
  }
  return { total, entityCount };
}

/** The firm's outstanding tax returns, whatever the filters. */
function countJanuary(open: readonly WorkRow[], today: CalendarDate): WorkSummary['january'] {
  const dueDate = januaryDeadline(today);
  const due = open.slice(
    0,
    firstIndexWhere(open, (row) => row.dueDate > dueDate),
  );
  return {
    dueDate,
    count: due.filter((row) => row.type === 'self_assessment' && isTaxReturn(row)).length,
  };
}

/** Each count ignores its own filter, so that it says what choosing it would show. */
export function summariseWork(work: Work): WorkSummary {
  const { today, open, listed, isAtStage, isInDates } = work;
  const stages = noCounts();
  const overdue = noCounts();
  const weeks = weeksAhead(today).map((week) => ({ ...week, stages: noCounts() }));
  const bars = new Map<string, typeof overdue | null>();

  function barOf(dueDate: CalendarDate): typeof overdue | null {
    let bar = bars.get(dueDate);
    if (bar === undefined) {
      bar = dueDate < today ? overdue : (weeks.find(({ to }) => dueDate <= to)?.stages ?? null);
      bars.set(dueDate, bar);
    }
    return bar;
  }

  const openTotals = countMatching(open, work, (row) => {
    if (isInDates(row)) stages[row.stage] += 1;
    const bar = isAtStage(row) && barOf(row.dueDate);
    if (bar) bar[row.stage] += 1;
  });
  const totals = listed === open ? openTotals : countMatching(listed, work);
  return { today, stages, overdue, weeks, january: countJanuary(open.sorted, today), ...totals };
}
