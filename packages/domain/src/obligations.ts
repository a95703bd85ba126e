import type { CalendarDate } from './dates';

export const OBLIGATION_TYPES = [
  'annual_accounts',
  'confirmation_statement',
  'corporation_tax',
  'vat',
  'payroll',
  'fps',
  'eps',
  'pension',
  'self_assessment',
  'cis',
  'other',
] as const;
export type ObligationType = (typeof OBLIGATION_TYPES)[number];

export const OBLIGATION_STATUSES = ['done', 'pending', 'overdue'] as const;
export type ObligationStatus = (typeof OBLIGATION_STATUSES)[number];

export const OBLIGATION_ACTIONS = ['file', 'pay'] as const;
export type ObligationAction = (typeof OBLIGATION_ACTIONS)[number];

/** The series at Companies House, each of which follows its last filing. */
export const DEADLINE_RULES = ['annual_accounts', 'confirmation_statement'] as const;
export type DeadlineRule = (typeof DEADLINE_RULES)[number];

/** The series that follow an entity's services and the calendar. */
export const SERVICE_RULES = [
  'corporation_tax_payment',
  'corporation_tax_return',
  'vat_return',
  'vat_payment',
  'vat_instalment',
  'fps',
  'eps',
  'paye_payment',
  'p60',
  'p11d',
  'class_1a',
  'pension_contributions',
  'pension_declaration',
  'pension_redeclaration',
  'sa_return',
  'partnership_return',
  'sa_balance',
  'sa_first_on_account',
  'sa_second_on_account',
  'mtd_update',
  'cis_return',
  'cis_payment',
] as const;
export type ServiceRule = (typeof SERVICE_RULES)[number];

export const OBLIGATION_RULES = [...DEADLINE_RULES, ...SERVICE_RULES] as const;
export type ObligationRule = (typeof OBLIGATION_RULES)[number];

/** Where a due date came from. Staff outrank the register, which outranks the rule. */
export const DATE_SOURCES = ['rule', 'register', 'staff'] as const;
export type DateSource = (typeof DATE_SOURCES)[number];

export const DUE_SOON_DAYS = 30;

/** The one overdue rule. A stored "overdue" counts only as open, so a later due date undoes it. */
export function statusOn(
  today: CalendarDate,
  obligation: { status: ObligationStatus; dueDate: CalendarDate },
): ObligationStatus {
  if (obligation.status === 'done') return 'done';
  return today > obligation.dueDate ? 'overdue' : 'pending';
}

export type StatusCounts = Record<ObligationStatus, number> & { total: number };

export function countByStatus(obligations: readonly { status: ObligationStatus }[]): StatusCounts {
  const counts = { done: 0, pending: 0, overdue: 0, total: obligations.length };
  for (const { status } of obligations) counts[status] += 1;
  return counts;
}

/** One entry for each type that is present. */
export function countByType(
  obligations: readonly { type: ObligationType; status: ObligationStatus }[],
): { type: ObligationType; counts: StatusCounts }[] {
  return OBLIGATION_TYPES.map((type) => ({
    type,
    counts: countByStatus(obligations.filter((obligation) => obligation.type === type)),
  })).filter(({ counts }) => counts.total > 0);
}
