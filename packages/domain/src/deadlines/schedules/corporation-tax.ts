import { addDays, addMonths, type CalendarDate, formatDate } from '../../dates';
import { YEAR_END_LEEWAY_DAYS, yearEndAfter } from '../accounts';
import { lastDayOfMonthsFrom, laterOf, monthsAfter } from '../periods';
import type { Schedule, ScheduleFacts } from './cycles';

export interface AccountsPeriod {
  start: CalendarDate;
  end: CalendarDate;
}

/** A tax period is at most 12 months, so longer accounts make two. */
export function taxPeriodEnds({ start, end }: AccountsPeriod): CalendarDate[] {
  const firstEnd = lastDayOfMonthsFrom(start, 12);
  return firstEnd < end ? [firstEnd, end] : [end];
}

/** HMRC's Company Taxation Manual, CTM01800. */
export function corporationTaxPaymentDue(periodEnd: CalendarDate): CalendarDate {
  return addDays(monthsAfter(periodEnd, 9), 1);
}

/** CTM93040. Both returns of a split period share one date. */
export function corporationTaxReturnDue(accounts: AccountsPeriod, periodEnd: CalendarDate): CalendarDate {
  const isOver18Months = accounts.end > lastDayOfMonthsFrom(accounts.start, 18);
  const byAccounts = isOver18Months ? lastDayOfMonthsFrom(accounts.start, 30) : monthsAfter(accounts.end, 12);
  return laterOf(monthsAfter(periodEnd, 12), byAccounts);
}

/** The periods on record, with ordinary years before and after them. */
function* accountsPeriods(facts: ScheduleFacts, from: CalendarDate): Iterable<AccountsPeriod> {
  const { incorporatedOn, accountsEnds } = facts;
  const yearEnd = facts.yearEnd ?? accountsEnds.at(-1);
  if (!yearEnd) return;

  let end = accountsEnds[0] ?? yearEndAfter(yearEnd, from);
  // A first period is over six months long (Companies Act 2006, s.391).
  const isFirst = (date: CalendarDate): boolean =>
    incorporatedOn !== null && monthsAfter(date, -12) <= addMonths(incorporatedOn, 6);
  const ends = [end, ...accountsEnds.slice(1)];
  while (!isFirst(end) && end > addMonths(from, -12)) {
    end = monthsAfter(end, -12);
    ends.unshift(end);
  }

  let start = incorporatedOn && isFirst(end) ? incorporatedOn : addDays(monthsAfter(end, -12), 1);
  for (;;) {
    // No period runs much over 18 months, so a longer gap in the record holds ordinary years.
    const recorded = ends[0] && ends[0] < addMonths(start, 19) ? ends.shift() : undefined;
    end = recorded ?? yearEndAfter(yearEnd, addDays(start, YEAR_END_LEEWAY_DAYS - 1));
    yield { start, end };
    // Accounts made up a few days short do not turn the next ordinary year into a long one.
    const usualEnd = yearEndAfter(yearEnd, addDays(end, -1));
    start = addDays(usualEnd <= addDays(end, YEAR_END_LEEWAY_DAYS) ? usualEnd : end, 1);
  }
}

function eachTaxPeriod(dueDateFor: (accounts: AccountsPeriod, end: CalendarDate) => CalendarDate): Schedule {
  return function* (facts, from) {
    for (const accounts of accountsPeriods(facts, from)) {
      let start = laterOf(accounts.start, facts.tradingSince ?? accounts.start);
      if (start > accounts.end) continue;
      const ends = taxPeriodEnds({ start, end: accounts.end });
      for (const periodEnd of ends) {
        const isOrdinary = periodEnd === lastDayOfMonthsFrom(start, 12);
        const periodLabel = `${isOrdinary ? 'Year' : formatDate(start)} to ${formatDate(periodEnd)}`;
        yield { periodEnd, dueDate: dueDateFor(accounts, periodEnd), periodLabel };
        start = addDays(periodEnd, 1);
      }
    }
  };
}

export const corporationTaxPayments: Schedule = eachTaxPeriod((_, end) => corporationTaxPaymentDue(end));
export const corporationTaxReturns: Schedule = eachTaxPeriod(corporationTaxReturnDue);
