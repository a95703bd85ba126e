import type { CalendarDate } from '../dates';
import type { EntityKind } from '../entities';

/** What is known of an entity, from which its Companies House deadlines follow. */
export interface FilingFacts {
  kind: EntityKind;
  isPublic: boolean;
  /** The accounting reference date. Only its day and month count. */
  yearEnd: CalendarDate | null;
  incorporatedOn: CalendarDate | null;
  lastAccountsTo: CalendarDate | null;
  lastConfirmationOn: CalendarDate | null;
  /** Set when the facts came from the register. A missing filing then means "none", and otherwise "unknown". */
  registerStatus: string | null;
}

export interface Deadline {
  periodEnd: CalendarDate;
  dueDate: CalendarDate;
}
