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

export const WEEKDAY_NAMES: readonly string[] = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function dateParts(date: CalendarDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** A day past the month's end becomes its last day, so 31 February is the end of February. Month 13 is next January. */
export function dateFromParts({ year, month, day }: DateParts): CalendarDate {
  const date = new Date(0);
  date.setUTCFullYear(year, month, 0);
  const digits = (value: number, length: number): string => String(value).padStart(length, '0');
  const yearAndMonth = `${digits(date.getUTCFullYear(), 4)}-${digits(date.getUTCMonth() + 1, 2)}`;
  return `${yearAndMonth}-${digits(Math.min(day, date.getUTCDate()), 2)}` as CalendarDate;
}

export function isCalendarDate(text: string): text is CalendarDate {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  return dateFromParts(dateParts(text as CalendarDate)) === text;
}

export const LONDON = 'Europe/London';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

/** What the calendar and the 24-hour clock read in a time zone at an instant. */
export function wallClock(instant: Date, timeZone: string): { date: CalendarDate; time: string } {
  const format =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  zoneFormats.set(timeZone, format);
  const [day, month, year, hour, minute] = format.format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}` as CalendarDate, time: `${hour}:${minute}` };
}

/** The date in London at an instant. Today, overdue and the tax year are all judged there. */
export function londonDate(instant: Date): CalendarDate {
  return wallClock(instant, LONDON).date;
}

/** At midnight UTC, London's clocks read how far ahead they are, and they do not change in the hour before. */
function londonMidnightMs(date: CalendarDate): number {
  const hoursAhead = Number.parseInt(wallClock(new Date(date), LONDON).time, 10);
  return Date.parse(date) - hoursAhead * 60 * MINUTE_MS;
}

/** A zone lookup is slow beside the slots that it serves, and a day's answer never changes. */
const dayBounds = new Map<CalendarDate, { startMs: number; endMs: number }>();

/**
 * The instant at which London's clocks read so many minutes past midnight. They change between 01:00 and 02:00,
 * so earlier times count from the day's start and later ones from its end. A skipped time is the change itself.
 */
export function londonInstant(date: CalendarDate, minute: number): Date {
  const day = dayBounds.get(date) ?? {
    startMs: londonMidnightMs(date),
    endMs: londonMidnightMs(addDays(date, 1)),
  };
  dayBounds.set(date, day);
  const fromStartMs = day.startMs + Math.min(minute, 60) * MINUTE_MS;
  const fromEndMs = day.endMs - DAY_MS + minute * MINUTE_MS;
  return new Date(minute <= 60 ? fromStartMs : Math.max(fromStartMs, fromEndMs));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10) as CalendarDate;
}

/** Keeps the day number, capped at the length of the month it lands in. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const { year, month, day } = dateParts(date);
  return dateFromParts({ year, month: month + months, day });
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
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

/** The day in London on which something happened: "7 Aug 2027". */
export function formatDayOf(timestamp: string): string {
  return formatDate(londonDate(new Date(timestamp)));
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
