import { addDays, type BankHolidays, type CalendarDate, dateParts } from '@portal/domain';

/** Further than any way of paying strays from its due date. */
const MARGIN_DAYS = 14;

const byYear = new Map<number, CalendarDate[]>();

async function holidaysOf(year: number): Promise<CalendarDate[]> {
  const known = byYear.get(year);
  if (known) return known;
  const { default: Holidays } = await import('date-holidays');
  const days = new Holidays('GB', 'ENG', { types: ['public', 'bank'] })
    .getHolidays(year)
    .map(({ date }) => date.slice(0, 10) as CalendarDate);
  byYear.set(year, days);
  return days;
}

/** The bank holidays of England and Wales in the years around some dates. */
export async function bankHolidays(dates: readonly CalendarDate[]): Promise<BankHolidays> {
  const edges = dates.flatMap((date) => [addDays(date, -MARGIN_DAYS), addDays(date, MARGIN_DAYS)]);
  const years = new Set(edges.map((date) => dateParts(date).year));
  return new Set((await Promise.all([...years].map(holidaysOf))).flat());
}
