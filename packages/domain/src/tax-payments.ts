import { type CalendarDate, formatDate } from './dates';
import { payeReferenceSuffix } from './deadlines/schedules/payroll';
import { ruleOf } from './deadlines/service-rules';
import { type BankHolidays, directDebitDay, lastSafeDay, lastWorkingDayBy } from './deadlines/working-days';
import type { EntityKind } from './entities';
import { type Tidied, tidyAccountsOfficeReference, tidyUtr, tidyVatNumber } from './identifiers';
import { type Pence, pence } from './money';
import type { Task } from './tasks';

type Payable = Omit<Task, 'periodLabel'> & { periodEnd: CalendarDate | null };

export interface TaxReferences {
  kind: EntityKind;
  utr: string | null;
  vatNumber: string | null;
  accountsOfficeReference: string | null;
}

/** Null where the entity lacks the reference that it is made from, and where only HMRC knows it. */
export function usualPaymentReference(task: Payable, references: TaxReferences): string | null {
  const { kind, utr, vatNumber, accountsOfficeReference: office } = references;
  // A director's or partner's tax may be listed under the business, whose UTR is not theirs.
  const isPerson = kind === 'personal' || kind === 'sole_trader';
  if (task.type === 'self_assessment') return isPerson && utr ? `${utr}K` : null;
  if (task.type === 'vat') return vatNumber?.slice(0, 9) ?? null;
  const rule = ruleOf(task);
  if (!office || (rule !== 'paye_payment' && rule !== 'cis_payment')) return null;
  // With its period named, a payment reaches the right month however early or late it is.
  return task.rule && task.periodEnd ? office + payeReferenceSuffix(task.periodEnd) : office;
}

/** One made from a tax reference has its check digit. HMRC's others, such as a penalty's, have no known check. */
function checkTaxReference(value: string, type: Task['type']): Tidied {
  if (type === 'self_assessment' && /^K?\d{8,13}K?$/.test(value)) {
    const utr = tidyUtr(value);
    return utr.value ? { value: `${utr.value}K` } : utr;
  }
  if (type === 'vat' && /^(GB|XI)?\d{7,12}$/.test(value)) {
    const vatNumber = tidyVatNumber(value);
    return vatNumber.value ? { value: vatNumber.value.slice(0, 9) } : vatNumber;
  }
  if (!/^\d+P[A-Z]\d/.test(value)) return { value };
  const { problem } = tidyAccountsOfficeReference(value.slice(0, 13));
  if (problem) return { problem };
  return /^(\d\d(0[1-9]|1[0-3]))?$/.test(value.slice(13))
    ? { value }
    : { problem: 'After the first 13 characters come the tax year and month, such as 2709.' };
}

/** Corporation tax has a new reference for each period, and HMRC alone knows its number. */
export function tidyPaymentReference(text: string, { type }: Pick<Task, 'type'>, utr: string | null): Tidied {
  if (type === 'pension' || type === 'other') return { value: text };
  const value = text.replace(/[\s-]/g, '').toUpperCase();
  if (!/^[A-Z\d]{9,18}$/.test(value)) return { problem: 'An HMRC reference has 9 to 18 letters and digits.' };
  if (type !== 'corporation_tax') return checkTaxReference(value, type);
  if (!/^\d{10}A\d{5}A$/.test(value)) {
    return {
      problem: 'This has 17 characters, such as 1234567890A00108A. It is on HMRC’s notice for the period.',
    };
  }
  return !utr || value.startsWith(utr) ? { value } : { problem: `It should start with the UTR, ${utr}.` };
}

/** The last day to send the money in each way. */
export interface PayingDays {
  fasterPayments: CalendarDate;
  chaps: CalendarDate;
  /** The earliest, so it is safe however one pays. */
  cardOrBacs: CalendarDate;
  /** When HMRC collects from those who pay VAT by Direct Debit. */
  directDebit: CalendarDate | null;
}

export function payingDays(task: Omit<Task, 'periodLabel'>, holidays: BankHolidays): PayingDays {
  const rule = ruleOf(task);
  const dueDate = rule === 'vat_instalment' ? lastWorkingDayBy(task.dueDate, holidays) : task.dueDate;
  return {
    fasterPayments: lastSafeDay(dueDate, 'faster_payments', holidays),
    chaps: lastSafeDay(dueDate, 'chaps', holidays),
    cardOrBacs: lastSafeDay(dueDate, 'bacs', holidays),
    directDebit: rule === 'vat_payment' ? directDebitDay(dueDate, holidays) : null,
  };
}

/** Follows the word "late". HMRC collects after the due date, so without this someone could pay twice. */
export function unlessDirectDebit({ directDebit }: PayingDays, today: CalendarDate): string {
  if (!directDebit) return '';
  return today <= directDebit ? ', unless you pay by Direct Debit' : ', unless HMRC took it by Direct Debit';
}

export function payingAdvice(days: PayingDays, today: CalendarDate): string {
  const by = (date: CalendarDate): string => (date === today ? 'today' : `by ${formatDate(date, today)}`);
  if (today <= days.cardOrBacs) return `Pay ${by(days.cardOrBacs)} to be safe`;
  if (today <= days.fasterPayments) return `Pay ${by(days.fasterPayments)}, by Faster Payments`;
  return `Pay now: it is late${unlessDirectDebit(days, today)}`;
}

export interface TaxAmounts {
  amountPence: Pence | null;
  /** With no amount, the client paid before one was given here, so it covers none that is given later. */
  saidPaid: { amountPence: Pence | null } | null;
}

/** Null until staff give an amount. If they raise it after the client has paid, only the rest is asked for. */
export function leftToPayPence({ amountPence, saidPaid }: TaxAmounts): Pence | null {
  if (amountPence === null) return saidPaid?.amountPence === null ? pence(0) : null;
  return pence(Math.max(0, amountPence - (saidPaid?.amountPence ?? 0)));
}
