import { type CalendarDate, dateFromParts, dateParts, formatDate, taxYearOf } from '../../dates';
import type { Deadline } from '../facts';
import type { DeadlineFacts } from '../services';
import type { BankHolidays } from '../working-days';

export interface ScheduledDeadline extends Deadline {
  periodLabel: string;
}

export interface ScheduleFacts extends DeadlineFacts {
  /** The ends of the accounts periods on record, earliest first. */
  accountsEnds: readonly CalendarDate[];
  holidays: BankHolidays;
}

/** A series' deadlines in order, with none missing from `from` on. It may start earlier, and may never end. */
export type Schedule = (facts: ScheduleFacts, from: CalendarDate) => Iterable<ScheduledDeadline>;

/** Periods of so many months, one of which ends in this month and on this day. Day 31 is any month's last. */
export interface Cycle {
  months: 1 | 3 | 12;
  month: number;
  day: number;
}

export const CALENDAR_MONTHS: Cycle = { months: 1, month: 1, day: 31 };
export const TAX_MONTHS: Cycle = { months: 1, month: 4, day: 5 };
export const TAX_QUARTERS: Cycle = { months: 3, month: 4, day: 5 };
export const TAX_YEARS: Cycle = { months: 12, month: 4, day: 5 };

/** Longer than any cycle's wait from the end of a period to its deadline. */
const LOOK_BACK_MONTHS: Record<Cycle['months'], number> = { 1: 3, 3: 3, 12: 12 };

export function* eachPeriod(
  { months, month, day }: Cycle,
  from: CalendarDate,
  deadlineFor: (periodEnd: CalendarDate) => Omit<ScheduledDeadline, 'periodEnd'>,
): Iterable<ScheduledDeadline> {
  const start = dateParts(from);
  const cyclesToStart = Math.floor((start.month - LOOK_BACK_MONTHS[months] - month) / months);
  for (let count = cyclesToStart; ; count += 1) {
    const periodEnd = dateFromParts({ year: start.year, month: month + count * months, day });
    yield { periodEnd, ...deadlineFor(periodEnd) };
  }
}

/** A day of the month that is so many months after a date's. */
export function dayOfMonthAfter(date: CalendarDate, months: number, day: number): CalendarDate {
  const { year, month } = dateParts(date);
  return dateFromParts({ year, month: month + months, day });
}

const PERIOD_NAMES: Record<Cycle['months'], string> = { 1: 'Month', 3: 'Quarter', 12: 'Year' };

export function periodLabelOf({ months }: Cycle, periodEnd: CalendarDate): string {
  return `${PERIOD_NAMES[months]} to ${formatDate(periodEnd)}`;
}

/** One deadline a tax year. */
export function eachTaxYear(dueDateFor: (yearEnd: CalendarDate) => CalendarDate): Schedule {
  return (_, from) =>
    eachPeriod(TAX_YEARS, from, (end) => ({
      dueDate: dueDateFor(end),
      periodLabel: `Tax year ${taxYearOf(end)}`,
    }));
}
