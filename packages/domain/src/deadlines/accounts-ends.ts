import { addDays, type CalendarDate, daysBetween } from '../dates';
import { YEAR_END_LEEWAY_DAYS, yearEndAfter } from './accounts';
import type { FilingFacts } from './facts';
import { monthsAfter } from './periods';
import { RULES } from './rules';
import { type DeadlineStep, rowsOfRule, type StoredDeadline } from './stored';

/** The last accounts as the facts gave them before an edit. */
export interface FormerAccounts {
  madeUpTo: CalendarDate | null;
  isFromRegister: boolean;
}

interface AccountsRecord {
  facts: FilingFacts;
  rows: readonly StoredDeadline[];
  formerAccounts?: FormerAccounts;
}

function isSameEnd(one: CalendarDate, other: CalendarDate): boolean {
  return Math.abs(daysBetween(one, other)) <= YEAR_END_LEEWAY_DAYS;
}

/** The end before newly filed short or long accounts, if nothing else records it. A corrected slip is not one. */
export function displacedEnd({ facts, rows, formerAccounts }: AccountsRecord): CalendarDate | undefined {
  const end = formerAccounts?.madeUpTo;
  const filing = facts.lastAccountsTo;
  if (!end || !filing || filing <= end) return undefined;
  const accounts = rowsOfRule(rows, 'annual_accounts');
  const isOrdinary = isSameEnd(filing, yearEndAfter(end, monthsAfter(filing, -1)));
  const isRecorded = accounts.some(
    (row) => row.periodEnd === end || isSameEnd(row.madeUpTo ?? row.periodEnd, end),
  );
  if (isOrdinary || isRecorded) return undefined;
  const wasAwaited = accounts.some(
    ({ periodEnd }) => periodEnd > end && RULES.annual_accounts.settles(filing, periodEnd),
  );
  return wasAwaited || formerAccounts.isFromRegister ? end : undefined;
}

/** Two returns that share a date show where long accounts began, after the facts have moved on. */
function endBeforeLongPeriod(rows: readonly StoredDeadline[], end: CalendarDate): CalendarDate[] {
  const returns = rowsOfRule(rows, 'corporation_tax_return');
  const second = returns.find((row) => row.periodEnd === end);
  const first = returns.find((row) => row.periodEnd < end && row.dueDate === second?.dueDate);
  return first ? [monthsAfter(first.periodEnd, -12)] : [];
}

/** Staff delete a short period's accounts to say that the period before was extended over it. */
function isSwallowed(rows: readonly StoredDeadline[], end: CalendarDate, previous?: CalendarDate): boolean {
  const isDeleted = rowsOfRule(rows, 'annual_accounts').some(
    (row) => row.periodEnd === end && row.state === 'deleted' && !row.madeUpTo,
  );
  return isDeleted && previous !== undefined && end <= monthsAfter(previous, 6);
}

/** The ends of the accounts periods on record, once `steps` have been taken. */
export function accountsEnds(record: AccountsRecord, steps: readonly DeadlineStep[]): CalendarDate[] {
  const { facts, rows } = record;
  const isLeft = (row: StoredDeadline): boolean =>
    !steps.some((step) => step.change !== 'add' && step.row === row);
  const recorded = [
    ...rowsOfRule(rows, 'annual_accounts')
      .filter(isLeft)
      .map((row) => row.madeUpTo ?? row.periodEnd),
    ...steps.flatMap((step) =>
      'deadline' in step && step.deadline.rule === 'annual_accounts' ? step.deadline.periodEnd : [],
    ),
  ];
  const { lastAccountsTo, incorporatedOn } = facts;
  const isOther = (end: CalendarDate): boolean => !lastAccountsTo || !isSameEnd(end, lastAccountsTo);
  const filed = [displacedEnd(record), lastAccountsTo].flatMap((end) => end ?? []);
  const ends = [...new Set([...recorded.filter(isOther), ...filed])].sort();
  const before = ends[0] ? endBeforeLongPeriod(rows, ends[0]) : [];
  const afterIncorporation = before.filter((end) => !incorporatedOn || end > addDays(incorporatedOn, 183));
  return [...afterIncorporation, ...ends.filter((end, at) => !isSwallowed(rows, end, ends[at - 1]))];
}
