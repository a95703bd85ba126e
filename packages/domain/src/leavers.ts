import { addMonths, type CalendarDate } from './dates';

/** Money Laundering Regulations 2017, reg 40: counted from the end of the relationship. */
export const AML_RETENTION_YEARS = 5;
const INVOICE_RETENTION_YEARS = 6;

/** What stands in for the name of a client whose records are gone. */
export const ERASED_NAME = 'Deleted client';

/** The first day on which the records of an engagement may be deleted. */
export function retentionEndsOn(endedOn: CalendarDate): CalendarDate {
  return addMonths(endedOn, AML_RETENTION_YEARS * 12);
}

export function invoiceRetentionEndsOn(lastEntryOn: CalendarDate): CalendarDate {
  return addMonths(lastEntryOn, INVOICE_RETENTION_YEARS * 12);
}
