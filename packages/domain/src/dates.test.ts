import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  addMonths,
  dateFromParts,
  dateParts,
  daysBetween,
  endOfMonth,
  formatDate,
  formatYearEnd,
  isCalendarDate,
  londonDate,
  taxYearOf,
} from './dates';
import { anyDate, SEEDED } from './testing/arbitraries';

afterEach(() => vi.unstubAllEnvs());

describe('calendar dates', () => {
  test.each(['2024-02-29', '2027-12-31'])('%s is a date', (text) => expect(isCalendarDate(text)).toBe(true));

  test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-8-7', '07/08/2027', '2027-08-07T00:00Z', ''])(
    '"%s" is not',
    (text) => expect(isCalendarDate(text)).toBe(false),
  );

  test('adding months keeps the day, capped at the length of the month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
    expect(addMonths('2027-06-30', 9)).toBe('2028-03-30');
    expect(endOfMonth('2028-02-01')).toBe('2028-02-29');
  });

  test('adding and counting days agree with the UTC calendar', () => {
    fc.assert(
      fc.property(anyDate(), fc.integer({ min: -4000, max: 4000 }), (date, days) => {
        const expected = new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
        expect(addDays(date, days)).toBe(expected);
        expect(daysBetween(date, addDays(date, days))).toBe(days);
      }),
      SEEDED,
    );
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])('7 August is still 7 August in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-08-07T00:00Z').getTimezoneOffset()).not.toBe(0);
    let date = '2027-08-07';
    for (let save = 0; save < 3; save++) date = dateFromParts(dateParts(date));
    expect(formatDate(date)).toBe('7 Aug 2027');
    expect(londonDate(new Date('2027-08-07T22:59Z'))).toBe('2027-08-07');
  });

  test('the year is left out only when it is this year', () => {
    expect(formatDate('2027-08-07', '2027-01-01')).toBe('7 Aug');
    expect(formatDate('2028-01-31', '2027-12-31')).toBe('31 Jan 2028');
  });

  test('a year end is a day and a month', () => {
    expect(formatYearEnd('2000-03-31')).toBe('31 March');
    expect(formatYearEnd('2000-02-28')).toBe('End of February');
    expect(formatYearEnd('2000-02-27')).toBe('27 February');
  });
});

describe('London', () => {
  test.each([
    ['2027-08-07T22:59:59Z', '2027-08-07'],
    ['2027-08-07T23:00:00Z', '2027-08-08'],
    ['2027-01-31T23:59:59Z', '2027-01-31'],
    ['2027-03-28T23:00:00Z', '2027-03-29'],
    ['2027-10-31T23:00:00Z', '2027-10-31'],
  ])('%s is %s', (instant, date) => expect(londonDate(new Date(instant))).toBe(date));

  test('the tax year turns at midnight there, not in UTC', () => {
    expect(taxYearOf(londonDate(new Date('2027-04-05T22:59Z')))).toBe('2026-27');
    expect(taxYearOf(londonDate(new Date('2027-04-05T23:30Z')))).toBe('2027-28');
  });

  test('a tax year that crosses a century keeps two digits', () => {
    expect(taxYearOf('2000-01-01')).toBe('1999-00');
  });
});
