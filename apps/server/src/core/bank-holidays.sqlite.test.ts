import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { lastSafeDay, weekdayOf } from '@portal/domain';
import Holidays from 'date-holidays';
import { expect, test } from 'vitest';
import { BANK_HOLIDAYS } from './bank-holidays';

const samples = process.env.PORTAL_SAMPLES;

test('the list is that of date-holidays, to the year after the last that a date may have', async () => {
  const holidays = new Holidays('GB', 'ENG', { types: ['public', 'bank'] });
  const daysOf = (year) => holidays.getHolidays(year).map(({ date }) => date.slice(5, 10));
  const years = Array.from({ length: 101 }, (_, at) => 2000 + at);
  const list = Object.fromEntries(years.map((year) => [year, daysOf(year).join(' ')]));
  await expect(`${JSON.stringify(list, null, 2)}\n`).toMatchFileSnapshot('./bank-holidays.json');
});

test.skipIf(!samples)('the bank holidays are the official ones from 2013 to 2028', () => {
  const file = readFileSync(join(samples, 'uk/bank-holidays-england-wales.csv'), 'utf8');
  const official = file.match(/\d{4}-\d\d-\d\d/g).filter((date) => date >= '2013');
  const days = [...BANK_HOLIDAYS].filter((date) => date >= '2013' && date < '2029');
  expect(days.filter((date) => weekdayOf(date) <= 5).sort()).toEqual(official);
});

test('tax due on New Year’s Day is counted back into the year before', () => {
  const dueDate = '2028-01-01';
  expect(lastSafeDay(dueDate, 'faster_payments', BANK_HOLIDAYS)).toBe('2028-01-01');
  expect(lastSafeDay(dueDate, 'chaps', BANK_HOLIDAYS)).toBe('2027-12-31');
  expect(lastSafeDay('2027-12-30', 'bacs', BANK_HOLIDAYS)).toBe('2027-12-24');
});
