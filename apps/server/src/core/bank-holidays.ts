import type { BankHolidays, CalendarDate } from '@portal/domain';
import daysByYear from './bank-holidays.json' with { type: 'json' };

/**
 * Those of England and Wales. The list is written by its test from the date-holidays package, which would take
 * over 20 MB of a server's memory. After updating the package, run that test with `--update`.
 */
export const BANK_HOLIDAYS: BankHolidays = new Set(
  Object.entries(daysByYear).flatMap(([year, days]) =>
    days.split(' ').map((day) => `${year}-${day}` as CalendarDate),
  ),
);
