import { addMonths, type CalendarDate } from '../dates';
import type { DateSource, DeadlineRule } from '../obligations';
import type { Deadline, FilingFacts } from './facts';
import { earlierOf, latest } from './periods';
import { isOnRegister, nextDeadline, RULES } from './rules';

export interface PlannedDeadline extends Deadline {
  dateSource: DateSource;
}

/** A stored obligation of one entity and rule. */
export interface SeriesRow extends PlannedDeadline {
  id: string;
  state: 'open' | 'done' | 'deleted';
  /** What a done filing was made up to, where that is not the period's end. */
  madeUpTo: CalendarDate | null;
  /** Whether anyone has put something of their own on it, such as a date or a note. */
  isTouched: boolean;
  createdOn: CalendarDate;
}

export type SeriesChange =
  | { change: 'add'; deadline: PlannedDeadline }
  | { change: 'move'; id: string; deadline: PlannedDeadline }
  | { change: 'settle'; id: string; madeUpTo: CalendarDate }
  | { change: 'withdraw'; id: string };

export interface Series {
  rule: DeadlineRule;
  facts: FilingFacts;
  rows: readonly SeriesRow[];
  today: CalendarDate;
  /** True when the facts were just edited or imported; false after a row was done, reopened or deleted. */
  haveFactsChanged: boolean;
  /** What the register says is due, when it has just been read. */
  register?: Deadline | null;
}

/** The last filing known, whether it was entered as a fact or marked done. */
export function lastFiling({
  rule,
  facts,
  rows,
}: Pick<Series, 'rule' | 'facts' | 'rows'>): CalendarDate | null {
  const recorded = facts[RULES[rule].lastFiling];
  const madeUpTo = (row: SeriesRow): CalendarDate => row.madeUpTo ?? row.periodEnd;
  // Where both speak of one period, the recorded date is the exact one and the other was assumed.
  const isRecorded = (row: SeriesRow): boolean =>
    recorded !== null && RULES[rule].settles(recorded, row.periodEnd);
  return latest([recorded, ...rows.filter((row) => row.state === 'done' && !isRecorded(row)).map(madeUpTo)]);
}

/** The deadline that follows the last filing, passing over periods that are done or deleted. */
function deadlineByRule(series: Series, isClosed: (deadline: Deadline) => boolean): Deadline | null {
  const { rule, rows, register } = series;
  const factsAfter = (filing: CalendarDate | null): FilingFacts => ({
    ...series.facts,
    [RULES[rule].lastFiling]: filing,
  });
  // "The first deadline not yet passed" is judged when the series began, or lateness would skip a year.
  const beganOn = rows.map((row) => row.createdOn).reduce(earlierOf, series.today);
  const after = (filing: CalendarDate | null): Deadline | null =>
    nextDeadline(rule, factsAfter(filing), beganOn);
  const hasRow = ({ periodEnd }: Deadline): boolean => rows.some((row) => row.periodEnd === periodEnd);

  const filing = lastFiling(series);
  const deleted = rows.filter((row) => row.state === 'deleted').map((row) => row.periodEnd);
  let deadline = after(filing) ?? after(latest(deleted));

  // Only the register knows that a period was extended. Once it has said so, the stored row remembers.
  if (deadline && (register ? register.periodEnd > deadline.periodEnd : !hasRow(deadline))) {
    const extended = RULES[rule].extended(factsAfter(filing));
    if (extended && (register ? register.periodEnd === extended.periodEnd : hasRow(extended)))
      deadline = extended;
  }

  // A period cannot be shortened once its deadline has passed, so a year end moved that way extends it.
  const isNewPeriod = deadline && !register && !hasRow(deadline) && rows.some((row) => row.state === 'open');
  if (deadline && isNewPeriod && series.haveFactsChanged && deadline.dueDate < series.today) {
    deadline = RULES[rule].extended(factsAfter(filing)) ?? deadline;
  }

  while (deadline && isClosed(deadline)) deadline = after(deadline.periodEnd);
  return deadline;
}

/** The one deadline that should be open. */
function wantedDeadline(series: Series): PlannedDeadline | null {
  const { rows, register } = series;
  const isClosed = ({ periodEnd }: Deadline): boolean =>
    rows.some((row) => row.state !== 'open' && row.periodEnd === periodEnd);
  const deadline = deadlineByRule(series, isClosed);

  if (register && !isClosed(register)) {
    const isCurrent = deadline
      ? deadline.periodEnd === register.periodEnd
      : register.periodEnd > (lastFiling(series) ?? '');
    if (isCurrent) return { ...register, dateSource: 'register' };
  }
  return deadline && { ...deadline, dateSource: 'rule' };
}

/** Brings a row to the wanted deadline, keeping a date that outranks the new one. */
function moveTo(row: SeriesRow, wanted: PlannedDeadline): SeriesChange[] {
  const isSamePeriod = row.periodEnd === wanted.periodEnd;
  const keepsDate =
    row.dateSource === 'staff' ||
    (row.dateSource === 'register' && wanted.dateSource === 'rule' && isSamePeriod);
  const { dueDate, dateSource } = keepsDate ? row : wanted;
  if (isSamePeriod && dueDate === row.dueDate && dateSource === row.dateSource) return [];
  return [{ change: 'move', id: row.id, deadline: { periodEnd: wanted.periodEnd, dueDate, dateSource } }];
}

/** The changes that leave a series with one open deadline, following its last filing. */
export function planSeries(series: Series): SeriesChange[] {
  const { rule, rows, haveFactsChanged } = series;
  const wanted = wantedDeadline(series);
  const filing = series.facts[RULES[rule].lastFiling];
  const changes: SeriesChange[] = [];

  // A row that lies behind a known filing is never reused: it is settled, or staff have reopened it.
  const ahead: SeriesRow[] = [];
  const open = rows.filter((row) => row.state === 'open');
  for (const row of open.sort((one, other) => one.periodEnd.localeCompare(other.periodEnd))) {
    if (row.periodEnd === wanted?.periodEnd) {
      ahead.push(row);
    } else if (filing && RULES[rule].settles(filing, row.periodEnd)) {
      // A filing dated in the future is a slip, which must stay easy to put right.
      if (haveFactsChanged && filing <= series.today)
        changes.push({ change: 'settle', id: row.id, madeUpTo: filing });
    } else if (!rows.some((other) => other.state === 'done' && other.periodEnd > row.periodEnd)) {
      ahead.push(row);
    }
  }

  // What staff wrote on one year's deadline says nothing of the year before, which a correction may bring back.
  const isMovable = (row: SeriesRow): boolean =>
    !row.isTouched || !wanted || row.periodEnd <= addMonths(wanted.periodEnd, 11);
  const current = ahead.find((row) => row.periodEnd === wanted?.periodEnd) ?? ahead.find(isMovable);
  const hasLapsed = (row: SeriesRow): boolean => row.dateSource === 'rule' || !isOnRegister(series.facts);
  for (const row of ahead.filter(({ isTouched }) => !isTouched)) {
    const isLater = current !== undefined && row.periodEnd > current.periodEnd;
    const isSpare = wanted ? isLater : hasLapsed(row) && (isLater || haveFactsChanged);
    if (isSpare) changes.push({ change: 'withdraw', id: row.id });
  }

  if (!wanted) return changes;
  return [
    ...changes,
    ...(current ? moveTo(current, wanted) : [{ change: 'add', deadline: wanted } as const]),
  ];
}
