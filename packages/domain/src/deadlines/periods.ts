import { addDays, addMonths, type CalendarDate, dateParts, endOfMonth } from '../dates';

/** Months as company law counts them: a month end leads to a month end, so 30 June + 9 is 31 March. */
export function monthsAfter(date: CalendarDate, months: number): CalendarDate {
  const later = addMonths(date, months);
  return date === endOfMonth(date) ? endOfMonth(later) : later;
}

/** The last day of a run of months that begins on `start`. */
export function lastDayOfMonthsFrom(start: CalendarDate, months: number): CalendarDate {
  const later = addMonths(start, months);
  const hasSameDayNumber = dateParts(later).day === dateParts(start).day;
  return hasSameDayNumber ? addDays(later, -1) : later;
}

export function earlierOf(one: CalendarDate, other: CalendarDate): CalendarDate {
  return one.localeCompare(other) < 0 ? one : other;
}

export function laterOf(one: CalendarDate, other: CalendarDate): CalendarDate {
  return one.localeCompare(other) > 0 ? one : other;
}

/** The latest of the dates that are known. */
export function latest(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
  return dates.reduce((best, date) => (date && (!best || date > best) ? date : best), null);
}
