import { addMonths, type CalendarDate, dateFromParts, dateParts, taxYearOf } from './dates';
import type { ObligationType } from './obligations';
import { isStaff, type Role } from './people';

export const DOCUMENT_CATEGORIES = [
  'receipts',
  'bank',
  'payroll',
  'tax_return',
  'letter',
  'id',
  'address',
  'report',
  'other',
] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export const CATEGORY_NAMES: Record<DocumentCategory, string> = {
  receipts: 'Receipts',
  bank: 'Bank',
  payroll: 'Payroll',
  tax_return: 'Tax return',
  letter: 'Letter',
  id: 'Photo ID',
  address: 'Proof of address',
  report: 'Report',
  other: 'Other',
};

/** These belong to a person, so they are filed under Personal, where no co-director can see them. */
export function isIdentityCategory(category: DocumentCategory): boolean {
  return category === 'id' || category === 'address';
}

/** A report is a PDF that staff publish. */
export function categoriesFor(role: Role): DocumentCategory[] {
  return DOCUMENT_CATEGORIES.filter((category) => category !== 'report' || isStaff(role));
}

interface Owned {
  ownerId: string;
  category: DocumentCategory;
  isOpenedByStaff: boolean;
  isHeld?: boolean;
}

/** Staff rename and refile anything; a client, only their own uploads. Nobody changes evidence. */
export function mayChangeDocument(person: { userId: string; role: Role }, document: Owned): boolean {
  if (document.isHeld) return false;
  return isStaff(person.role) || (document.ownerId === person.userId && document.category !== 'report');
}

/** Once staff have opened it they may be relying on it, so a client can no longer take it back. */
export function mayRemoveDocument(person: { userId: string; role: Role }, document: Owned): boolean {
  return mayChangeDocument(person, document) && (isStaff(person.role) || !document.isOpenedByStaff);
}

export function isTaxYear(text: string): boolean {
  return /^(19|20)\d\d-\d\d$/.test(text) && taxYearOf(`${Number(text.slice(0, 4))}-12-31`) === text;
}

/** This tax year and those before it, latest first. */
export function recentTaxYears(today: CalendarDate, count: number): string[] {
  const parts = dateParts(today);
  return Array.from({ length: count }, (_, back) =>
    taxYearOf(dateFromParts({ ...parts, year: parts.year - back })),
  );
}

interface Deadline {
  type: ObligationType;
  periodLabel: string;
  periodEnd: CalendarDate | null;
  dueDate: CalendarDate;
}

/** About how long after its period ends each type falls due, for when the period's end is not recorded. */
const MONTHS_AFTER_PERIOD: Partial<Record<ObligationType, number>> = {
  annual_accounts: 9,
  corporation_tax: 9,
  self_assessment: 10,
  vat: 2,
  payroll: 1,
  eps: 1,
  cis: 1,
  pension: 1,
};

/** The tax year that a deadline's records belong to: January's tax return is for the year before. */
export function taxYearOfDeadline({ type, periodLabel, periodEnd, dueDate }: Deadline): string {
  if (periodEnd) return taxYearOf(periodEnd);
  const named = /\b\d{4}[-/]\d\d\b/.exec(periodLabel)?.[0].replace('/', '-');
  if (named && isTaxYear(named)) return named;
  return taxYearOf(addMonths(dueDate, -(MONTHS_AFTER_PERIOD[type] ?? 0)));
}

const USUAL_CATEGORIES: Partial<Record<ObligationType, DocumentCategory>> = {
  annual_accounts: 'bank',
  corporation_tax: 'tax_return',
  self_assessment: 'tax_return',
  vat: 'receipts',
  payroll: 'payroll',
  fps: 'payroll',
  eps: 'payroll',
  pension: 'payroll',
  cis: 'payroll',
};

export function usualCategoryFor(type: ObligationType): DocumentCategory {
  return USUAL_CATEGORIES[type] ?? 'other';
}
