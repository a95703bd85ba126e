import { addDays, addMonths, type CalendarDate, dateFromParts, dateParts, endOfMonth } from '../dates';
import type { Deadline, FilingFacts } from './facts';
import { lastDayOfMonthsFrom, laterOf, monthsAfter } from './periods';

/** Accounts may be made up to this many days either side of the year end (Companies Act 2006, s.390). */
export const YEAR_END_LEEWAY_DAYS = 7;

/** Whether a period has run far enough for its accounts to have been made up. */
export function canMakeUpAccounts(periodEnd: CalendarDate, today: CalendarDate): boolean {
  return today >= addDays(periodEnd, -YEAR_END_LEEWAY_DAYS);
}

/** The first year end that falls after a date. Companies House reads 28 February as the end of February. */
export function yearEndAfter(yearEnd: CalendarDate, after: CalendarDate): CalendarDate {
  const { month, day } = dateParts(yearEnd);
  const inYear = (year: number): CalendarDate =>
    dateFromParts({ year, month, day: month === 2 && day >= 28 ? 29 : day });
  const { year } = dateParts(after);
  return inYear(year) > after ? inYear(year) : inYear(year + 1);
}

function monthsAllowed(facts: FilingFacts): number {
  return facts.isPublic && facts.kind === 'limited_company' ? 6 : 9;
}

/** Companies Act 2006, ss.391 and 442(3): a first period of over 12 months runs from the anniversary. */
function firstAccounts(facts: FilingFacts, incorporatedOn: CalendarDate): Deadline {
  const yearEnd = facts.yearEnd ?? endOfMonth(incorporatedOn);
  const periodEnd = yearEndAfter(yearEnd, addMonths(incorporatedOn, 6));
  if (periodEnd <= lastDayOfMonthsFrom(incorporatedOn, 12)) {
    return { periodEnd, dueDate: monthsAfter(periodEnd, monthsAllowed(facts)) };
  }
  // Two steps, as Companies House does it: 28 February 2020 gives 30 November 2021.
  const fromAnniversary = monthsAfter(monthsAfter(incorporatedOn, 12), monthsAllowed(facts));
  const fromPeriodEnd = monthsAfter(periodEnd, 3);
  return { periodEnd, dueDate: laterOf(fromAnniversary, fromPeriodEnd) };
}

function accountsAfter(facts: FilingFacts, madeUpTo: CalendarDate): Deadline {
  const periodEnd = yearEndAfter(facts.yearEnd ?? madeUpTo, addDays(madeUpTo, YEAR_END_LEEWAY_DAYS));
  return { periodEnd, dueDate: monthsAfter(periodEnd, monthsAllowed(facts)) };
}

/** The accounts that follow the last ones filed, or null when the facts do not say. */
export function nextAccounts(facts: FilingFacts, today: CalendarDate): Deadline | null {
  if (facts.lastAccountsTo) return accountsAfter(facts, facts.lastAccountsTo);

  const first = facts.incorporatedOn && firstAccounts(facts, facts.incorporatedOn);
  if (first && (facts.registerStatus !== null || first.dueDate >= today)) return first;
  if (!facts.yearEnd) return null;

  let deadline = accountsAfter(facts, first?.periodEnd ?? addMonths(today, -24));
  while (deadline.dueDate < today) deadline = accountsAfter(facts, deadline.periodEnd);
  return deadline;
}

/**
 * A new year end either shortens a period or extends it, to at most 18 months (s.392), and the facts
 * do not say which. `nextAccounts` gives the shorter period. This is the longer one, where it is lawful.
 */
export function extendedAccounts(facts: FilingFacts): Deadline | null {
  if (!facts.lastAccountsTo) return null;
  const extended = accountsAfter(facts, accountsAfter(facts, facts.lastAccountsTo).periodEnd);
  return extended.periodEnd <= monthsAfter(facts.lastAccountsTo, 18) ? extended : null;
}
