import { addMonths, type CalendarDate, formatDate } from '../../dates';
import { lastDayOfMonthsFrom } from '../periods';
import type { ServiceFacts } from '../services';
import {
  CALENDAR_MONTHS,
  dayOfMonthAfter,
  eachPeriod,
  type Schedule,
  type ScheduledDeadline,
} from './cycles';
import { monthLabel } from './payroll';

export const pensionContributions: Schedule = (_, from) =>
  eachPeriod(CALENDAR_MONTHS, from, (end) => ({
    dueDate: dayOfMonthAfter(end, 1, 22),
    periodLabel: `Taken from pay in ${monthLabel(end)}`,
  }));

export const pensionDeclaration: Schedule = ({ pensionDutiesOn: start }) =>
  start
    ? [
        {
          periodEnd: start,
          dueDate: lastDayOfMonthsFrom(start, 5),
          periodLabel: `Duties from ${formatDate(start)}`,
        },
      ]
    : [];

/** When staff may be put back in, around a third anniversary. */
export function reenrolmentWindow(anniversary: CalendarDate): { start: CalendarDate; end: CalendarDate } {
  return { start: addMonths(anniversary, -3), end: lastDayOfMonthsFrom(anniversary, 3) };
}

function redeclaration(periodEnd: CalendarDate): ScheduledDeadline {
  const periodLabel = `Three years to ${formatDate(periodEnd)}`;
  return { periodEnd, dueDate: lastDayOfMonthsFrom(periodEnd, 5), periodLabel };
}

/** The anniversary that a re-enrolment was for, or its own day where the duties start date does not say. */
function anniversaryOf(facts: ServiceFacts, reenrolledOn: CalendarDate): CalendarDate {
  if (!facts.pensionDutiesOn) return reenrolledOn;
  for (let years = 3; ; years += 3) {
    const anniversary = addMonths(facts.pensionDutiesOn, years * 12);
    if (isReenrolled(facts, anniversary)) return anniversary;
    if (anniversary > reenrolledOn) return reenrolledOn;
  }
}

/** SI 2016/311, reg 3. A re-enrolment that is not on record is taken to have been on its anniversary. */
export const pensionRedeclarations: Schedule = function* (facts) {
  const start = facts.lastReenrolmentOn ?? facts.pensionDutiesOn;
  if (!start) return;
  if (facts.lastReenrolmentOn) yield redeclaration(anniversaryOf(facts, start));
  for (let years = 3; ; years += 3) yield redeclaration(addMonths(start, years * 12));
};

function isReenrolled({ lastReenrolmentOn }: ServiceFacts, anniversary: CalendarDate): boolean {
  const { start, end } = reenrolmentWindow(anniversary);
  return lastReenrolmentOn !== null && lastReenrolmentOn >= start && lastReenrolmentOn <= end;
}

/** After the first cycle, the facts no longer say exactly which anniversary the last re-enrolment was for. */
export function isReenrolledAgain(facts: ServiceFacts, anniversary: CalendarDate): boolean {
  const isFirst = facts.pensionDutiesOn !== null && isReenrolled(facts, addMonths(facts.pensionDutiesOn, 36));
  return !isFirst && isReenrolled(facts, anniversary);
}
