import { addDays, type CalendarDate, weekdayOf } from '../dates';

export const TAX_PAYMENT_METHODS = ['faster_payments', 'chaps', 'bacs', 'card', 'direct_debit'] as const;
export type TaxPaymentMethod = (typeof TAX_PAYMENT_METHODS)[number];

/** Those of England and Wales, which HMRC's bank keeps. */
export type BankHolidays = ReadonlySet<CalendarDate>;

function isWorkingDay(date: CalendarDate, holidays: BankHolidays): boolean {
  return weekdayOf(date) <= 5 && !holidays.has(date);
}

/** A negative count goes back. */
function addWorkingDays(date: CalendarDate, count: number, holidays: BankHolidays): CalendarDate {
  let day = date;
  for (let left = Math.abs(count); left > 0; ) {
    day = addDays(day, Math.sign(count));
    if (isWorkingDay(day, holidays)) left -= 1;
  }
  return day;
}

/** The date itself, or the working day before it. A deadline never moves later. */
export function lastWorkingDayBy(date: CalendarDate, holidays: BankHolidays): CalendarDate {
  return isWorkingDay(date, holidays) ? date : addWorkingDays(date, -1, holidays);
}

/**
 * The last day to send the money, or to set up the Direct Debit, so that HMRC has it in time.
 * The allowances are those of GOV.UK's VAT payment deadline calculator.
 */
export function lastSafeDay(
  dueDate: CalendarDate,
  method: TaxPaymentMethod,
  holidays: BankHolidays,
): CalendarDate {
  if (method === 'faster_payments') return dueDate;
  const clearsBy = lastWorkingDayBy(dueDate, holidays);
  return method === 'chaps' ? clearsBy : addWorkingDays(clearsBy, -2, holidays);
}

/** When HMRC takes a VAT Direct Debit. */
export function directDebitDay(dueDate: CalendarDate, holidays: BankHolidays): CalendarDate {
  return addWorkingDays(dueDate, 3, holidays);
}
