import type { CalendarDate } from '../dates';
import { formatPence, hundredthsOf, type Pence, pence, sumPence } from '../money';
import type { Task } from '../tasks';
import { PENALTIES, type Penalty } from './penalty-table';
import { monthsAfter } from './periods';
import { ruleOf } from './service-rules';

export { PENALTIES_CHECKED_ON } from './penalty-table';

type Deadline = Omit<Task, 'periodLabel'>;

function penaltyFor(deadline: Deadline, isPublic: boolean): Penalty | undefined {
  const rule = ruleOf(deadline);
  if (!rule) return undefined;
  return PENALTIES.find(
    (penalty) =>
      penalty.rules.includes(rule) &&
      deadline.dueDate >= (penalty.from ?? '') &&
      (isPublic || !penalty.isPublic),
  );
}

/**
 * What missing a deadline costs at the least, or for a late one the band that it has reached.
 * It is zero where there is only interest, a point or a warning, or where a share of an unknown amount is due.
 */
export function penaltyAtStakePence(
  deadline: Deadline,
  today: CalendarDate,
  { isPublic = false, amountPence = null }: { isPublic?: boolean; amountPence?: Pence | null } = {},
): Pence {
  const { fixed = [], percent = 0 } = penaltyFor(deadline, isPublic) ?? {};
  const reached = fixed.filter(([months]) => months === 0 || today > monthsAfter(deadline.dueDate, months));
  const pounds = reached.at(-1)?.[1] ?? 0;
  return sumPence([pence(pounds * 100), hundredthsOf(amountPence ?? pence(0), percent)]);
}

/** Null where the table has nothing that was checked. */
export function costOfLateness(
  deadline: Deadline,
  isPublic: boolean,
): { words: string; source: string } | null {
  const penalty = penaltyFor(deadline, isPublic);
  if (!penalty) return null;
  const sums = (penalty.fixed ?? []).map(([, pounds]) =>
    formatPence(pence(pounds * 100)).replace(/\.00$/, ''),
  );
  const words = penalty.words
    .replaceAll('{%}', `${penalty.percent}%`)
    .replace(/\{(\d)\}/g, (_, index: string) => sums[Number(index)] ?? '');
  return { words, source: penalty.source };
}
