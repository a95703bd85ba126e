import { type CalendarDate, dateParts, MONTH_NAMES, taxYearOf } from '../../dates';
import {
  CALENDAR_MONTHS,
  dayOfMonthAfter,
  eachPeriod,
  eachTaxYear,
  periodLabelOf,
  type Schedule,
  TAX_MONTHS,
  TAX_QUARTERS,
} from './cycles';

export function monthLabel(date: CalendarDate): string {
  const { year, month } = dateParts(date);
  return `${MONTH_NAMES[month - 1]} ${year}`;
}

/** Each belongs to its calendar month, so a new payday moves the date and not the period. */
export const paydayReports: Schedule = ({ payday }, from) =>
  payday
    ? eachPeriod(CALENDAR_MONTHS, from, (end) => ({
        dueDate: dayOfMonthAfter(end, 0, payday),
        periodLabel: `Pay for ${monthLabel(end)}`,
      }))
    : [];

/** The payroll summary and the subcontractor return alike. */
export const taxMonthReturns: Schedule = (_, from) =>
  eachPeriod(TAX_MONTHS, from, (end) => ({
    dueDate: dayOfMonthAfter(end, 0, 19),
    periodLabel: periodLabelOf(TAX_MONTHS, end),
  }));

/** HMRC's Debt Management and Banking Manual, DMBM520055. */
export const payePayments: Schedule = ({ payeFrequency }, from) => {
  const cycle = payeFrequency === 'quarterly' ? TAX_QUARTERS : TAX_MONTHS;
  return eachPeriod(cycle, from, (end) => ({
    dueDate: dayOfMonthAfter(end, 0, 22),
    periodLabel: periodLabelOf(cycle, end),
  }));
};

/** What is due electronically on the 22nd is due by post on the 19th. */
export function postalDueDate(dueDate: CalendarDate): CalendarDate {
  return dayOfMonthAfter(dueDate, 0, 19);
}

/** Follows the Accounts Office reference: the year in which the tax year ends, then the tax month. */
export function payeReferenceSuffix(periodEnd: CalendarDate): string {
  const taxMonth = ((dateParts(periodEnd).month + 7) % 12) + 1;
  return taxYearOf(periodEnd).slice(-2) + String(taxMonth).padStart(2, '0');
}

export const p60s: Schedule = eachTaxYear((end) => dayOfMonthAfter(end, 1, 31));
export const p11ds: Schedule = eachTaxYear((end) => dayOfMonthAfter(end, 3, 6));
export const class1aPayments: Schedule = eachTaxYear((end) => dayOfMonthAfter(end, 3, 22));
