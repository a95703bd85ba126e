import { type CalendarDate, dateParts, endOfMonth, isCalendarDate } from '@portal/domain';
import type { Cells } from './cells';
import { type DateOrder, monthNumber, parseWrittenDate } from './written-dates';

const HINT = 'Write a day and a month, such as 31 March.';
const WHOLE_MONTH_HINT =
  'That may stand for the whole month. Write the day and month in words, such as 31st March or 1st March.';

/** Only the day and month count, so the year is any leap year. With no day, it is the month's last. */
function dayOfYear(month: number, day?: number): CalendarDate | null {
  const twoDigits = (number: number): string => String(number).padStart(2, '0');
  const date = `2000-${twoDigits(month)}-${twoDigits(day ?? 1)}`;
  if (!isCalendarDate(date)) return null;
  return day === undefined ? endOfMonth(date) : date;
}

/** "31 March", "31/03", "March" or a whole date. */
export function parseYearEnd(text: string, order: DateOrder): CalendarDate | null {
  const whole = parseWrittenDate(text, order, '2099-12-31');
  if (whole) return dayOfYear(dateParts(whole).month, dateParts(whole).day);

  const [, name = '', after] =
    /^(?:(?:end|last day)(?: of)? )?([a-z]+)\.?(?:[-/ ]+(\d{4}|\d\d?))?$/i.exec(text) ?? [];
  if (name && after?.length !== 2 && after?.length !== 1) return dayOfYear(monthNumber(name));
  // Excel writes March 2026 as "Mar-26", which is no 26 March.
  if (name && Number(after) > 12 && Number(after) < 30 && !/^feb\w* 2[89]$/i.test(text)) return null;
  // As a number, 31.10 loses its zero.
  if (/^\d\d?\.1$/.test(text)) return null;
  const [, first, second] = /^(\d\d?)[-/. ](\d\d?)$/.exec(text) ?? [];
  const plainOrder = Number(first) > 12 ? 'day first' : Number(second) > 12 ? 'month first' : order;
  // 03/26 may likewise be a month and a year.
  if (plainOrder !== order && Number(second) > 12 && Number(second) < 30) return null;
  return parseWrittenDate(`${text.replace(/ of /i, ' ')} 2000`, plainOrder, '2099-12-31');
}

export function readYearEnd(cells: Cells, field: 'yearEnd' | 'vatYearEnd'): CalendarDate | null {
  // Excel stores "Mar 2026" as the first of the month, and still shows no day.
  const isFirstOfMonth = parseWrittenDate(cells.text(field), cells.order, '2099-12-31')?.endsWith('-01');
  if (isFirstOfMonth && field === 'yearEnd') return cells.fault(field, WHOLE_MONTH_HINT);
  return cells.read(field, (text) => parseYearEnd(text, cells.order), HINT);
}

/** From a column for the day and another for the month. */
export function readSplitYearEnd(cells: Cells): CalendarDate | null {
  const [day = '', month = ''] = [cells.text('yearEndDay'), cells.text('yearEndMonth')];
  if ([day, month].every((text) => text === '' || text === '0')) return null;
  const hasDay = day !== '' || cells.layout.isExtract;
  return (
    dayOfYear(monthNumber(month) || Number(month), hasDay ? Number(day) : undefined) ??
    cells.fault('yearEndDay', `${cells.describe('yearEndMonth')} That is no day of the year.`)
  );
}
