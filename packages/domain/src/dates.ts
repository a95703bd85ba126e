import { Temporal } from 'temporal-polyfill';

/** A day on the calendar as `YYYY-MM-DD`. It has no time or zone, and sorts as text. */
export type CalendarDate = `${number}-${number}-${number}`;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export const MONTH_NAMES: readonly string[] = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function fromPlain(date: Temporal.PlainDate): CalendarDate {
  return date.toString() as CalendarDate;
}

export function dateParts(date: CalendarDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** A day past the month's end becomes its last day, so 31 February is the end of February. */
export function dateFromParts(parts: DateParts): CalendarDate {
  return fromPlain(Temporal.PlainDate.from(parts));
}

export function isCalendarDate(text: string): text is CalendarDate {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  return dateFromParts(dateParts(text as CalendarDate)) === text;
}

const inLondon = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** The date in London at an instant. Today, overdue and the tax year are all judged there. */
export function londonDate(instant: Date): CalendarDate {
  return inLondon.format(instant).split('/').reverse().join('-') as CalendarDate;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return fromPlain(Temporal.PlainDate.from(date).add({ days }));
}

/** Keeps the day number, capped at the length of the month it lands in. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return fromPlain(Temporal.PlainDate.from(date).add({ months }));
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return Temporal.PlainDate.from(from).until(to).days;
}

export function endOfMonth(date: CalendarDate): CalendarDate {
  return dateFromParts({ ...dateParts(date), day: 31 });
}

/** "7 Aug 2027", or "7 Aug" when `today` is given and falls in the same year. */
export function formatDate(date: CalendarDate, today?: CalendarDate): string {
  const { year, month, day } = dateParts(date);
  const dayAndMonth = `${day} ${MONTH_NAMES[month - 1]?.slice(0, 3)}`;
  return today && dateParts(today).year === year ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** "31 March". Both 28 and 29 February mean the end of February, leap year or not. */
export function formatYearEnd(yearEnd: CalendarDate): string {
  const { month, day } = dateParts(yearEnd);
  return month === 2 && day >= 28 ? 'End of February' : `${day} ${MONTH_NAMES[month - 1]}`;
}

/** The tax year, 6 April to 5 April, that holds a date: "2025-26". */
export function taxYearOf(date: CalendarDate): string {
  const { year } = dateParts(date);
  const startYear = date >= `${year}-04-06` ? year : year - 1;
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}
