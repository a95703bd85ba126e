import { addDays, addMonths, type CalendarDate, dateParts, formatDate } from '../../dates';
import { monthsAfter } from '../periods';
import { isAnnualVat, type VatPeriod } from '../services';
import { lastWorkingDayBy } from '../working-days';
import { CALENDAR_MONTHS, type Cycle, eachPeriod, periodLabelOf, type Schedule } from './cycles';

/** Seven days first and then a month, as HMRC's example of a non-standard period has it (VDSOG400). */
export function vatDue(periodEnd: CalendarDate): CalendarDate {
  return addMonths(addDays(periodEnd, 7), 1);
}

const CYCLES: Partial<Record<VatPeriod, Cycle>> = {
  monthly: CALENDAR_MONTHS,
  stagger_1: { months: 3, month: 3, day: 31 },
  stagger_2: { months: 3, month: 4, day: 31 },
  stagger_3: { months: 3, month: 5, day: 31 },
};

export const vatReturns: Schedule = ({ vatPeriod, vatYearEnd }, from) => {
  const isAnnual = isAnnualVat(vatPeriod);
  const years: Cycle | null = vatYearEnd && { months: 12, month: dateParts(vatYearEnd).month, day: 31 };
  const cycle = isAnnual ? years : vatPeriod && CYCLES[vatPeriod];
  if (!cycle) return [];
  return eachPeriod(cycle, from, (end) => ({
    dueDate: isAnnual ? monthsAfter(end, 2) : vatDue(end),
    periodLabel: periodLabelOf(cycle, end),
  }));
};

/** The months of the VAT year on whose last working day an instalment is due (VATAAS5100). */
const INSTALMENT_MONTHS: Partial<Record<VatPeriod, number[]>> = {
  annual: [4, 5, 6, 7, 8, 9, 10, 11, 12],
  annual_quarterly: [4, 7, 10],
};

export const vatInstalments: Schedule = function* (facts, from) {
  const months = facts.vatPeriod && INSTALMENT_MONTHS[facts.vatPeriod];
  if (!months) return;
  for (const year of vatReturns(facts, from)) {
    for (const [index, month] of months.entries()) {
      const periodEnd = monthsAfter(year.periodEnd, month - 12);
      const periodLabel = `${index + 1} of ${months.length}, year to ${formatDate(year.periodEnd)}`;
      yield { periodEnd, dueDate: lastWorkingDayBy(periodEnd, facts.holidays), periodLabel };
    }
  }
};
