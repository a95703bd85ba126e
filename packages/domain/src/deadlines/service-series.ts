import { addDays, type CalendarDate, daysBetween } from '../dates';
import type { ServiceRule } from '../obligations';
import { YEAR_END_LEEWAY_DAYS } from './accounts';
import { earlierOf, laterOf } from './periods';
import type { ScheduledDeadline, ScheduleFacts } from './schedules/cycles';
import { couldBeCalled, hasSeries, SERVICE_SERIES } from './service-rules';
import {
  type DeadlineStep,
  type RuledDeadline,
  type RuledRow,
  rowsOfRule,
  type StoredDeadline,
} from './stored';

/** A series shows its next deadline, and any other that is due within this many days. */
const SHOWN_AHEAD_DAYS = 45;

/** How far a hand-added date may be from the rule's and still mean it: just under half a month. */
const SAME_DEADLINE_DAYS = 14;

/** Firms often enter a yearly deadline early, as a target. Any more would reach annual VAT's last instalment. */
const YEARLY_LEAD_DAYS = 55;

export interface ServiceSeries {
  rule: ServiceRule;
  facts: ScheduleFacts;
  /** All of the entity's, less the hand-added ones that another series has taken. */
  rows: readonly StoredDeadline[];
  today: CalendarDate;
  /** Deadlines due before this day are not added. It is earlier than today only after nights were missed. */
  since: CalendarDate;
}

function daysApart(one: CalendarDate, other: CalendarDate): number {
  return Math.abs(daysBetween(one, other));
}

/** The nearest of those that are near enough. */
function nearest<Item>(
  items: readonly Item[],
  distanceDays: (item: Item) => number,
  maxDays: number,
): Item | undefined {
  return items
    .filter((item) => distanceDays(item) <= maxDays)
    .sort((one, other) => distanceDays(one) - distanceDays(other))[0];
}

function addedByHand({ rule, rows }: ServiceSeries): StoredDeadline[] {
  const { type, action, knownBy } = SERVICE_SERIES[rule];
  return rows.filter((row) => {
    if (row.rule || row.state === 'deleted' || row.action !== action) return false;
    const isOfType = row.type === type || (knownBy !== undefined && row.type === 'other');
    return isOfType && couldBeCalled(rule, row.periodLabel);
  });
}

function enteredFor(
  byHand: readonly StoredDeadline[],
  dueDate: CalendarDate,
  previous?: Slot,
): StoredDeadline | undefined {
  const isYearly = previous !== undefined && daysBetween(previous.scheduled.dueDate, dueDate) >= 365;
  const notFarLater = byHand.filter((row) => daysBetween(dueDate, row.dueDate) <= SAME_DEADLINE_DAYS);
  return nearest(
    notFarLater,
    (row) => daysApart(row.dueDate, dueDate),
    isYearly ? YEARLY_LEAD_DAYS : SAME_DEADLINE_DAYS,
  );
}

/** A period of the schedule, with the obligation that stands for it. */
interface Slot {
  scheduled: ScheduledDeadline;
  row: StoredDeadline | undefined;
  isShown: boolean;
}

function isStillOwed({ rule, facts }: ServiceSeries, periodEnd: CalendarDate): boolean {
  return SERVICE_SERIES[rule].isStillOwed?.(facts, periodEnd) ?? false;
}

/** Goes through the schedule until it is past what is shown and what is open. */
function walk(
  series: ServiceSeries,
  own: readonly RuledRow[],
): { slots: Slot[]; rollsOn: CalendarDate | null } {
  const { rule, facts, today, since } = series;
  const openEnds = own.filter((row) => row.state === 'open').map((row) => row.periodEnd);
  const lastOpenEnd = openEnds.reduce(laterOf, today);
  const horizon = addDays(today, SHOWN_AHEAD_DAYS);
  const owed = own.find((row) => isStillOwed(series, row.periodEnd));
  let byHand = addedByHand(series);
  const slots: Slot[] = [];
  let nextDue: CalendarDate | undefined;
  let comesIntoViewOn: CalendarDate | undefined;

  for (const scheduled of SERVICE_SERIES[rule].schedule(facts, openEnds.reduce(earlierOf, since))) {
    const { periodEnd, dueDate } = scheduled;
    if (facts.incorporatedOn && periodEnd < facts.incorporatedOn) continue;
    // The stored one was dated from facts that have since been replaced, so it knows better.
    if (owed && owed.periodEnd !== periodEnd && isStillOwed(series, periodEnd)) continue;
    const row =
      own.find((candidate) => candidate.periodEnd === periodEnd) ??
      closedAsNearPeriod(own, slots, periodEnd) ??
      enteredFor(byHand, dueDate, slots.at(-1));
    byHand = byHand.filter((candidate) => candidate !== row);

    const isOpen = !row || row.state === 'open';
    if (isOpen && dueDate >= today) nextDue ??= dueDate;
    const isShown = dueDate >= since && (dueDate <= horizon || !nextDue || dueDate === nextDue);
    slots.push({ scheduled, row, isShown });
    if (isShown || !nextDue) continue;
    comesIntoViewOn ??= addDays(dueDate, -SHOWN_AHEAD_DAYS);
    if (periodEnd >= lastOpenEnd) break;
  }
  const rollsOn = nextDue && comesIntoViewOn ? earlierOf(addDays(nextDue, 1), comesIntoViewOn) : null;
  return { slots, rollsOn };
}

/** Accounts may be made up a few days off the year end, which must not bring back tax that is dealt with. */
function closedAsNearPeriod(
  own: readonly RuledRow[],
  earlier: readonly Slot[],
  periodEnd: CalendarDate,
): RuledRow | undefined {
  return own.find(
    (row) =>
      row.state !== 'open' &&
      row.type === 'corporation_tax' &&
      daysApart(row.periodEnd, periodEnd) <= YEAR_END_LEEWAY_DAYS &&
      !earlier.some((slot) => slot.row === row),
  );
}

/** What staff wrote stands: the rule supplies only the date and label that they left alone. */
function deadlineFor(rule: ServiceRule, scheduled: ScheduledDeadline, row?: StoredDeadline): RuledDeadline {
  const { type, action } = SERVICE_SERIES[rule];
  return {
    rule,
    type,
    action,
    periodEnd: scheduled.periodEnd,
    periodLabel: row?.hasOwnLabel ? row.periodLabel : scheduled.periodLabel,
    dueDate: row?.dateSource === 'staff' ? row.dueDate : scheduled.dueDate,
    dateSource: row?.dateSource ?? 'rule',
  };
}

/** A new VAT scheme does not reach back. One that was added today and left alone may be a slip. */
function isFinishedVat(row: StoredDeadline, today: CalendarDate): boolean {
  const hasEnded = row.periodEnd !== null && row.periodEnd < today;
  return row.type === 'vat' && hasEnded && (row.isTouched || row.createdOn < today);
}

function stepsForOwnRow(
  { rule, today }: ServiceSeries,
  { scheduled, isShown }: Slot,
  row: StoredDeadline,
): DeadlineStep[] {
  if (row.state !== 'open' || row.dueDate < today) return [];
  if (!isShown && !row.isTouched && scheduled.dueDate >= today) return [{ change: 'withdraw', row }];
  const deadline = deadlineFor(rule, scheduled, row);
  // A new payday does not say that anyone was paid on it before today.
  if (rule === 'fps' && deadline.dueDate < today) return [];
  const isRenamed = deadline.periodLabel !== row.periodLabel;
  if (!isRenamed && deadline.dueDate === row.dueDate) return [];
  // A month, a quarter and a year can end on one day, and an amount is true only of the one that it was given for.
  if (isRenamed && row.hasAmount) return [{ change: 'keep', row }];
  const isSafer = deadline.dueDate < row.dueDate && deadline.dueDate >= today;
  if (isFinishedVat(row, today) && (row.isTouched || !isSafer)) return [{ change: 'keep', row }];
  return [{ change: 'move', row, deadline }];
}

/** The changes that bring one series up to date, and the day on which time alone will next change it. */
export function planServiceSeries(series: ServiceSeries): {
  steps: DeadlineStep[];
  rollsOn: CalendarDate | null;
} {
  const { rule, facts, today } = series;
  const own = rowsOfRule(series.rows, rule);
  const isOn = hasSeries(facts, rule);
  const { slots, rollsOn } = isOn ? walk(series, own) : { slots: [], rollsOn: null };

  const isOwed = (row: RuledRow): boolean => isOn && isStillOwed(series, row.periodEnd);
  let strays = own.filter(
    (row) => row.state === 'open' && !isOwed(row) && !slots.some((slot) => slot.row === row),
  );
  // Lateness is never tidied away, and what was written about a finished period belongs to that period.
  const isMovable = (row: RuledRow, to: CalendarDate): boolean =>
    row.dueDate >= today &&
    !isFinishedVat(row, today) &&
    (daysApart(row.periodEnd, to) <= YEAR_END_LEEWAY_DAYS ||
      (row.dateSource !== 'staff' && !row.hasAmount && (!row.isTouched || row.periodEnd >= today)));

  const steps: DeadlineStep[] = [];
  for (const slot of slots) {
    const { scheduled, row, isShown } = slot;
    if (row?.rule) {
      steps.push(...stepsForOwnRow(series, slot, row));
    } else if (row && isShown) {
      steps.push({ change: 'adopt', row, deadline: deadlineFor(rule, scheduled, row) });
    } else if (isShown) {
      const stray = nearest(
        strays.filter((other) => isMovable(other, scheduled.periodEnd)),
        ({ periodEnd }) => daysApart(periodEnd, scheduled.periodEnd),
        364,
      );
      strays = strays.filter((other) => other !== stray);
      const deadline = deadlineFor(rule, scheduled, stray);
      steps.push(stray ? { change: 'move', row: stray, deadline } : { change: 'add', deadline });
    }
  }
  for (const row of strays) {
    const isKept = row.isTouched || row.dueDate < today || (isOn && isFinishedVat(row, today));
    steps.push({ change: isKept ? 'keep' : 'withdraw', row });
  }
  return { steps, rollsOn };
}
