import type { CalendarDate } from '../../dates';
import {
  dayOfMonthAfter,
  eachPeriod,
  eachTaxYear,
  periodLabelOf,
  type Schedule,
  TAX_QUARTERS,
} from './cycles';

/** The dates before the online deadline that bear on a tax year's return (HMRC's manual, SAM1010). */
export function earlierReturnDates(
  yearEnd: CalendarDate,
): Record<'register' | 'paper' | 'taxCode', CalendarDate> {
  return {
    register: dayOfMonthAfter(yearEnd, 6, 5),
    paper: dayOfMonthAfter(yearEnd, 6, 31),
    taxCode: dayOfMonthAfter(yearEnd, 8, 30),
  };
}

/** The online return and the balance alike. */
export const taxReturns: Schedule = eachTaxYear((end) => dayOfMonthAfter(end, 9, 31));

/** Each belongs to the tax year that it pays towards. */
export const firstPaymentsOnAccount: Schedule = eachTaxYear((end) => dayOfMonthAfter(end, -3, 31));
export const secondPaymentsOnAccount: Schedule = eachTaxYear((end) => dayOfMonthAfter(end, 3, 31));

export const quarterlyUpdates: Schedule = (_, from) =>
  eachPeriod(TAX_QUARTERS, from, (end) => ({
    dueDate: dayOfMonthAfter(end, 1, 7),
    periodLabel: periodLabelOf(TAX_QUARTERS, end),
  }));
