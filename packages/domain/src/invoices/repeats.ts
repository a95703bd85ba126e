import { addMonths, type CalendarDate, dateFromParts, dateParts, endOfMonth } from '../dates';

export const REPEAT_INTERVALS = ['monthly', 'quarterly', 'yearly'] as const;
export type RepeatInterval = (typeof REPEAT_INTERVALS)[number];

export const REPEAT_INTERVAL_LABELS: Record<RepeatInterval, string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

const MONTHS: Record<RepeatInterval, number> = { monthly: 1, quarterly: 3, yearly: 12 };

/** The day of the month that a series keeps. One that starts on a month's last day keeps to the last: 31. */
export function repeatDayOf(start: CalendarDate): number {
  return start === endOfMonth(start) ? 31 : dateParts(start).day;
}

/** A short month takes its last day, and the month after it goes back to `repeatDay`. */
export function repeatAfter(date: CalendarDate, interval: RepeatInterval, repeatDay: number): CalendarDate {
  return dateFromParts({ ...dateParts(addMonths(date, MONTHS[interval])), day: repeatDay });
}
