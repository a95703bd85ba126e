import type { CalendarDate } from '../dates';
import {
  type ObligationAction,
  type ObligationRule,
  type ObligationType,
  SERVICE_RULES,
  type ServiceRule,
} from '../obligations';
import type { Task } from '../tasks';
import { corporationTaxPayments, corporationTaxReturns } from './schedules/corporation-tax';
import type { Schedule } from './schedules/cycles';
import {
  firstPaymentsOnAccount,
  quarterlyUpdates,
  secondPaymentsOnAccount,
  taxReturns,
} from './schedules/income-tax';
import {
  class1aPayments,
  p11ds,
  p60s,
  paydayReports,
  payePayments,
  taxMonthReturns,
} from './schedules/payroll';
import {
  isReenrolledAgain,
  pensionContributions,
  pensionDeclaration,
  pensionRedeclarations,
} from './schedules/pensions';
import { vatInstalments, vatReturns } from './schedules/vat';
import { type DeadlineFacts, hasService, type Service } from './services';

interface ServiceRuleDefinition {
  service: Service;
  type: ObligationType;
  action: ObligationAction;
  schedule: Schedule;
  /** For a series that not every entity with the service has. */
  appliesTo?(facts: DeadlineFacts): boolean;
  /** For one that is not its type's usual work: what a hand-added deadline must say to be taken for it. */
  knownBy?: RegExp;
  /** What marks a hand-added deadline as other work of this type, whichever services are on. */
  neverCalled?: RegExp;
  /** Whether a period that has left the schedule is owed all the same. */
  isStillOwed?(facts: DeadlineFacts, periodEnd: CalendarDate): boolean;
}

function series(
  service: Service,
  type: ObligationType,
  action: ObligationAction,
  schedule: Schedule,
  more: Pick<ServiceRuleDefinition, 'appliesTo' | 'knownBy' | 'neverCalled' | 'isStillOwed'> = {},
): ServiceRuleDefinition {
  return { service, type, action, schedule, ...more };
}

const isPartnership = ({ kind }: DeadlineFacts): boolean => kind === 'partnership' || kind === 'llp';
const forIndividuals = { appliesTo: (facts: DeadlineFacts): boolean => !isPartnership(facts) };

const CLASS_1A = /\b(class\s?)?1a\b|p\s?11\s?d/i;
const CLASS_1A_OR_1B = new RegExp(`${CLASS_1A.source}|\\b((class\\s?)?1b|psa|settlement agreement)\\b`, 'i');
const ON_ACCOUNT = /^(?!.*balanc).*(on account|\bpoa)/i;
const INSTALMENT = /^(?!.*balanc).*(on account|\bpoa|install?ment|\bqip)/i;
const MTD_UPDATE = /\bmtd|tax digital|quarterly update|^quarter to/i;

export const SERVICE_SERIES: Record<ServiceRule, ServiceRuleDefinition> = {
  corporation_tax_payment: series('corporation_tax', 'corporation_tax', 'pay', corporationTaxPayments, {
    neverCalled: INSTALMENT,
  }),
  corporation_tax_return: series('corporation_tax', 'corporation_tax', 'file', corporationTaxReturns),
  vat_return: series('vat', 'vat', 'file', vatReturns),
  vat_payment: series('vat', 'vat', 'pay', vatReturns, { neverCalled: INSTALMENT }),
  vat_instalment: series('vat', 'vat', 'pay', vatInstalments),
  fps: series('payroll', 'fps', 'file', paydayReports),
  eps: series('eps', 'eps', 'file', taxMonthReturns),
  paye_payment: series('payroll', 'payroll', 'pay', payePayments, { neverCalled: CLASS_1A_OR_1B }),
  p60: series('payroll', 'payroll', 'file', p60s, { knownBy: /p\s?60/i }),
  p11d: series('p11d', 'payroll', 'file', p11ds, { knownBy: /^(?!.*class\s?1a).*(p\s?11\s?d|benefits)/i }),
  class_1a: series('p11d', 'payroll', 'pay', class1aPayments, { knownBy: CLASS_1A }),
  pension_contributions: series('pension', 'pension', 'pay', pensionContributions),
  pension_declaration: series('pension', 'pension', 'file', pensionDeclaration),
  pension_redeclaration: series('pension', 'pension', 'file', pensionRedeclarations, {
    isStillOwed: isReenrolledAgain,
  }),
  sa_return: series('self_assessment', 'self_assessment', 'file', taxReturns, {
    ...forIndividuals,
    neverCalled: MTD_UPDATE,
  }),
  partnership_return: series('self_assessment', 'self_assessment', 'file', taxReturns, {
    appliesTo: isPartnership,
    neverCalled: MTD_UPDATE,
  }),
  sa_balance: series('self_assessment', 'self_assessment', 'pay', taxReturns, {
    ...forIndividuals,
    neverCalled: ON_ACCOUNT,
  }),
  sa_first_on_account: series('payments_on_account', 'self_assessment', 'pay', firstPaymentsOnAccount, {
    knownBy: ON_ACCOUNT,
  }),
  sa_second_on_account: series('payments_on_account', 'self_assessment', 'pay', secondPaymentsOnAccount),
  mtd_update: series('mtd', 'self_assessment', 'file', quarterlyUpdates, {
    knownBy: MTD_UPDATE,
  }),
  cis_return: series('cis', 'cis', 'file', taxMonthReturns),
  // An employer pays its subcontractors' deductions with its payroll taxes.
  cis_payment: series('cis', 'cis', 'pay', payePayments, {
    appliesTo: (facts) => !hasService(facts, 'payroll'),
  }),
};

export function hasSeries(facts: DeadlineFacts, rule: ServiceRule): boolean {
  const { service, appliesTo } = SERVICE_SERIES[rule];
  return hasService(facts, service) && (appliesTo?.(facts) ?? true);
}

export function couldBeCalled(rule: ServiceRule, label: string): boolean {
  const { knownBy, neverCalled } = SERVICE_SERIES[rule];
  return knownBy ? knownBy.test(label) : !neverCalled?.test(label);
}

/** A deadline's own rule or, for one added by hand, the rule that such work usually falls under. */
export function ruleOf({
  rule,
  type,
  action,
  periodLabel = '',
}: Pick<Task, 'rule' | 'type' | 'action'> & { periodLabel?: string }): ObligationRule | null {
  if (rule) return rule;
  if (type === 'annual_accounts' || type === 'confirmation_statement') return type;
  const isAlike = (usual: ServiceRuleDefinition): boolean => usual.type === type && usual.action === action;
  return (
    SERVICE_RULES.find((name) => isAlike(SERVICE_SERIES[name]) && couldBeCalled(name, periodLabel)) ?? null
  );
}
