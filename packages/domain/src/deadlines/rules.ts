import { addDays, addMonths, type CalendarDate, formatDate } from '../dates';
import { filesAtCompaniesHouse } from '../entities';
import type { DeadlineRule } from '../obligations';
import { extendedAccounts, nextAccounts, YEAR_END_LEEWAY_DAYS } from './accounts';
import { DAYS_TO_CONFIRM, nextConfirmation } from './confirmation';
import type { Deadline, FilingFacts } from './facts';
import { monthsAfter } from './periods';

interface RuleDefinition {
  /** The fact that records the last filing. */
  lastFiling: 'lastAccountsTo' | 'lastConfirmationOn';
  next(facts: FilingFacts, today: CalendarDate): Deadline | null;
  /** The longer period that the same facts allow, if any. */
  extended(facts: FilingFacts): Deadline | null;
  /** The period that a due date implies, for when only the register's date is known. */
  periodEndFor(dueDate: CalendarDate): CalendarDate;
  /** Whether a filing made up to a date shows that this period has been dealt with. */
  settles(madeUpTo: CalendarDate, periodEnd: CalendarDate): boolean;
  label(periodEnd: CalendarDate): string;
}

export const RULES: Record<DeadlineRule, RuleDefinition> = {
  annual_accounts: {
    lastFiling: 'lastAccountsTo',
    next: nextAccounts,
    extended: extendedAccounts,
    periodEndFor: (dueDate) => monthsAfter(dueDate, -9),
    settles: (madeUpTo, periodEnd) => madeUpTo >= addDays(periodEnd, -YEAR_END_LEEWAY_DAYS),
    label: (periodEnd) => `Year to ${formatDate(periodEnd)}`,
  },
  confirmation_statement: {
    lastFiling: 'lastConfirmationOn',
    next: nextConfirmation,
    extended: () => null,
    periodEndFor: (dueDate) => addDays(dueDate, -DAYS_TO_CONFIRM),
    // A date in the period's first month is far likelier to correct the last filing than to be a new one.
    settles: (madeUpTo, periodEnd) => madeUpTo > addMonths(periodEnd, -11),
    label: (periodEnd) => `Review period to ${formatDate(periodEnd)}`,
  },
};

export function hasCeased(facts: FilingFacts): boolean {
  return /^(dissolved|converted|closed|removed)/i.test(facts.registerStatus ?? '');
}

/** Whether the register could still ask anything of it. */
export function isOnRegister(facts: FilingFacts): boolean {
  return facts.kind !== 'sole_trader' && facts.kind !== 'personal' && !hasCeased(facts);
}

/** A series' next deadline by the rule alone. Null where no rule applies: no date is invented. */
export function nextDeadline(rule: DeadlineRule, facts: FilingFacts, today: CalendarDate): Deadline | null {
  if (!filesAtCompaniesHouse(facts.kind) || hasCeased(facts)) return null;
  return RULES[rule].next(facts, today);
}

/** The register's own due date, with the period that the register's facts put it in. */
export function registerDeadline(
  rule: DeadlineRule,
  facts: FilingFacts,
  dueDate: CalendarDate,
  today: CalendarDate,
): Deadline {
  const usual = nextDeadline(rule, facts, today);
  if (!usual) return { periodEnd: RULES[rule].periodEndFor(dueDate), dueDate };
  const extended = dueDate > usual.dueDate ? RULES[rule].extended(facts) : null;
  const { periodEnd } = extended && dueDate >= extended.dueDate ? extended : usual;
  return { periodEnd, dueDate };
}
