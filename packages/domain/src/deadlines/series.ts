import type { CalendarDate } from '../dates';
import type { DateSource, DeadlineRule } from '../obligations';
import type { Deadline, FilingFacts } from './facts';
import { latest } from './periods';
import { nextDeadline, RULES } from './rules';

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
  const done = rows.filter((row) => row.state === 'done').map((row) => row.madeUpTo ?? row.periodEnd);
  return latest([facts[RULES[rule].lastFiling], ...done]);
}

/** The one deadline that should be open. */
function wantedDeadline(series: Series): PlannedDeadline | null {
  const { rule, facts, rows, register } = series;
  const isClosed = ({ periodEnd }: Deadline): boolean =>
    rows.some((row) => row.state !== 'open' && row.periodEnd === periodEnd);
  // "The first deadline not yet passed" is judged when the series began, or lateness would skip a year.
  const beganOn = rows.reduce((day, row) => (row.createdOn < day ? row.createdOn : day), series.today);
  const after = (filing: CalendarDate | null): Deadline | null =>
    nextDeadline(rule, { ...facts, [RULES[rule].lastFiling]: filing }, beganOn);

  let deadline = after(lastFiling(series));
  while (deadline && isClosed(deadline)) deadline = after(deadline.periodEnd);

  if (register && !isClosed(register) && (!deadline || deadline.periodEnd === register.periodEnd)) {
    return { ...register, dateSource: 'register' };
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
  const wanted = wantedDeadline(series);
  const filing = series.facts[RULES[series.rule].lastFiling];
  const changes: SeriesChange[] = [];
  const open = series.rows.filter((row) => row.state === 'open');
  let current = open.find((row) => row.periodEnd === wanted?.periodEnd);

  for (const row of open.filter((other) => other !== current)) {
    const isLater = wanted !== null && row.periodEnd > wanted.periodEnd;
    if (!series.haveFactsChanged) {
      if (isLater && !row.isTouched) changes.push({ change: 'withdraw', id: row.id });
    } else if (filing && !isLater && RULES[series.rule].settles(filing, row.periodEnd)) {
      changes.push({ change: 'settle', id: row.id, madeUpTo: filing });
    } else if (wanted && !current) {
      current = row;
    } else if (!row.isTouched && (wanted || row.dateSource === 'rule')) {
      changes.push({ change: 'withdraw', id: row.id });
    }
  }

  if (!wanted) return changes;
  return [
    ...changes,
    ...(current ? moveTo(current, wanted) : [{ change: 'add', deadline: wanted } as const]),
  ];
}
