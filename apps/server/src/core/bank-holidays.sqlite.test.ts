import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { lastSafeDay, weekdayOf } from '@portal/domain';
import { expect, test } from 'vitest';
import { bankHolidays } from './bank-holidays';

const samples = process.env.PORTAL_SAMPLES;

test.skipIf(!samples)('the bank holidays are the official ones from 2013 to 2028', async () => {
  const file = readFileSync(join(samples, 'uk/bank-holidays-england-wales.csv'), 'utf8');
  const official = file.match(/\d{4}-\d\d-\d\d/g).filter((date) => date >= '2013');
  const days = await bankHolidays(Array.from({ length: 16 }, (_, at) => `${2013 + at}-07-01`));
  expect([...days].filter((date) => weekdayOf(date) <= 5).sort()).toEqual(official);
});

test('tax due on New Year’s Day is counted back into the year before', async () => {
  const dueDate = '2028-01-01';
  const holidays = await bankHolidays([dueDate]);
  expect(lastSafeDay(dueDate, 'faster_payments', holidays)).toBe('2028-01-01');
  expect(lastSafeDay(dueDate, 'chaps', holidays)).toBe('2027-12-31');
  expect(lastSafeDay('2027-12-30', 'bacs', holidays)).toBe('2027-12-24');
});
