import { addDays, type CalendarDate, dateParts, isCalendarDate, MONTH_NAMES } from '@portal/domain';
import { ApiError } from '../../../core/errors';

export type DateOrder = 'day first' | 'month first';

const TIME_OF_DAY = /[T ]\s*\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([AP]M|Z|UTC|\+00:?00)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})$/;
const DAY_THEN_NAME =
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d{2})$/i;
const NAME_THEN_DAY =
  /^(?<month>[a-z]{3,})[-/. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[-/., ]+(?<year>\d{4}|\d{2})$/i;

/** A date that has lost its format in Excel is a count of days. Only those from 1982 to 2064 are taken for one. */
export function fromDayCount(text: string): CalendarDate | null {
  return /^[3-5]\d{4}(\.\d+)?$/.test(text) ? addDays('1899-12-30', Math.floor(Number(text))) : null;
}

function dateOnly(text: string): string {
  return text.replace(TIME_OF_DAY, '').replace(WEEKDAY, '').replace(/\s+/g, ' ').trim();
}

/** 1 to 12 for "Sep", "Sept" or "September", and 0 for anything else. */
export function monthNumber(name: string): number {
  if (name.length < 3) return 0;
  return MONTH_NAMES.findIndex((month) => month.toLowerCase().startsWith(name.toLowerCase())) + 1;
}

function writtenParts(text: string, order: DateOrder): (string | undefined)[] | undefined {
  const numbers = YEAR_LAST.exec(text);
  if (numbers)
    return order === 'day first'
      ? [numbers[3], numbers[2], numbers[1]]
      : [numbers[3], numbers[1], numbers[2]];
  const named = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups;
  if (named) return [named.year, String(monthNumber(named.month ?? '')), named.day];
  return YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
}

/** Null when the text is no date. A two-digit year is the latest that is not after the year of `notAfter`. */
export function parseWrittenDate(
  text: string,
  order: DateOrder,
  notAfter: CalendarDate,
): CalendarDate | null {
  const [year = '', month = '', day = ''] = writtenParts(dateOnly(text), order) ?? [];
  const lastYear = dateParts(notAfter).year;
  const fullYear = year.length === 2 ? lastYear - ((lastYear - Number(year)) % 100) : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) && date >= '1800' && date < '2100' ? date : null;
}

interface DateCell {
  line: number;
  text: string;
}

function orderShownBy({ text }: DateCell): DateOrder | 'either' | null {
  const [, first, second] = (YEAR_LAST.exec(dateOnly(text)) ?? []).map(Number);
  if (!first || !second || first === second) return null;
  if (first <= 12) return second <= 12 ? 'either' : 'month first';
  return second <= 12 ? 'day first' : null;
}

/** Learns from a file's dates whether the day or the month comes first. */
export class DateOrderFinder {
  readonly #shown: Record<DateOrder | 'either', DateCell[]> = {
    'day first': [],
    'month first': [],
    either: [],
  };

  add(cell: DateCell): void {
    const order = orderShownBy(cell);
    if (order) this.#shown[order].push(cell);
  }

  /** "unproved" when the order matters and no date shows it. */
  result(): DateOrder | 'unproved' {
    const { 'day first': dayFirst, 'month first': monthFirst, either } = this.#shown;
    const [day, month] = [dayFirst[0], monthFirst[0]];
    if (!day && !month) return either.length > 0 ? 'unproved' : 'day first';
    if (!day || !month) return day ? 'day first' : 'month first';

    // A stray slip fails as a bad cell in its own row. Any more, and 03/04/2020 could be either date.
    if (monthFirst.length <= Math.max(1, dayFirst.length / 100) && dayFirst.length > 1) return 'day first';
    throw new ApiError(
      'invalid_input',
      `The file mixes day-first dates (“${day.text}”, line ${day.line}) with month-first ones ` +
        `(“${month.text}”, line ${month.line}). Write them all as dd/mm/yyyy.`,
    );
  }
}
