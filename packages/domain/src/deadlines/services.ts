import type { CalendarDate } from '../dates';
import type { EntityKind } from '../entities';
import type { FilingFacts } from './facts';

export const SERVICES = [
  'corporation_tax',
  'vat',
  'payroll',
  'eps',
  'p11d',
  'pension',
  'cis',
  'self_assessment',
  'payments_on_account',
  'mtd',
] as const;
export type Service = (typeof SERVICES)[number];

export const SERVICE_NAMES: Record<Service, string> = {
  corporation_tax: 'Corporation tax',
  vat: 'VAT',
  payroll: 'Payroll',
  eps: 'Payroll summary (EPS)',
  p11d: 'Employee benefits (P11D)',
  pension: 'Workplace pension',
  cis: 'Subcontractors (CIS)',
  self_assessment: 'Self assessment',
  payments_on_account: 'Payments on account',
  mtd: 'Making Tax Digital updates',
};

const TRADING: readonly Service[] = ['vat', 'payroll', 'eps', 'p11d', 'pension', 'cis'];
const PERSONAL: readonly Service[] = ['self_assessment', 'payments_on_account', 'mtd'];

const SERVICES_BY_KIND: Record<EntityKind, readonly Service[]> = {
  limited_company: ['corporation_tax', ...TRADING],
  other: ['corporation_tax', ...TRADING],
  llp: [...TRADING, 'self_assessment'],
  partnership: [...TRADING, 'self_assessment'],
  sole_trader: [...TRADING, ...PERSONAL],
  personal: PERSONAL,
};

/** The services that an entity of this kind can have. */
export function servicesFor(kind: EntityKind): readonly Service[] {
  return SERVICES_BY_KIND[kind];
}

export const VAT_PERIODS = [
  'stagger_1',
  'stagger_2',
  'stagger_3',
  'monthly',
  'annual',
  'annual_quarterly',
] as const;
export type VatPeriod = (typeof VAT_PERIODS)[number];

export const VAT_PERIOD_NAMES: Record<VatPeriod, string> = {
  stagger_1: 'Quarters to Mar, Jun, Sep and Dec',
  stagger_2: 'Quarters to Jan, Apr, Jul and Oct',
  stagger_3: 'Quarters to Feb, May, Aug and Nov',
  monthly: 'Monthly',
  annual: 'Annual, with nine instalments',
  annual_quarterly: 'Annual, with three instalments',
};

export function isAnnualVat(period: VatPeriod | null): boolean {
  return period === 'annual' || period === 'annual_quarterly';
}

export const PAYE_FREQUENCIES = ['monthly', 'quarterly'] as const;
export type PayeFrequency = (typeof PAYE_FREQUENCIES)[number];

/** What the firm does for an entity, and the facts that those deadlines follow. */
export interface ServiceFacts {
  services: Service[];
  /** Where trade began after incorporation. The first corporation tax period starts then. */
  tradingSince: CalendarDate | null;
  vatPeriod: VatPeriod | null;
  /** Under annual accounting. Only its month counts. */
  vatYearEnd: CalendarDate | null;
  /** The day of the month. 31 is the last day of any month. */
  payday: number | null;
  /** How often HMRC is paid, for payroll and subcontractors alike. */
  payeFrequency: PayeFrequency;
  pensionDutiesOn: CalendarDate | null;
  lastReenrolmentOn: CalendarDate | null;
}

export type DeadlineFacts = FilingFacts & ServiceFacts;

export const NO_SERVICES: ServiceFacts = {
  services: [],
  tradingSince: null,
  vatPeriod: null,
  vatYearEnd: null,
  payday: null,
  payeFrequency: 'monthly',
  pensionDutiesOn: null,
  lastReenrolmentOn: null,
};

/** The facts that a deadline can follow from. */
const DEADLINE_FACTS: readonly string[] = [
  ...([
    'kind',
    'isPublic',
    'yearEnd',
    'incorporatedOn',
    'lastAccountsTo',
    'lastConfirmationOn',
    'registerStatus',
  ] satisfies (keyof FilingFacts)[]),
  ...Object.keys(NO_SERVICES),
];

export function bearsOnDeadlines(edits: object): boolean {
  return DEADLINE_FACTS.some((fact) => fact in edits);
}

export function hasService(facts: Pick<DeadlineFacts, 'kind' | 'services'>, service: Service): boolean {
  return facts.services.includes(service) && servicesFor(facts.kind).includes(service);
}

export interface ServiceGap {
  service: Service;
  message: string;
}

/** No date is invented, so a service that lacks a fact goes without the deadlines that follow from it. */
export function serviceGaps(facts: DeadlineFacts): ServiceGap[] {
  const isCompanyDated = facts.lastAccountsTo || (facts.kind === 'limited_company' && facts.incorporatedOn);
  const checks: [Service, isMissing: boolean, string][] = [
    [
      'corporation_tax',
      !facts.yearEnd && !isCompanyDated,
      'Corporation tax has no deadlines without a year end.',
    ],
    ['vat', !facts.vatPeriod, 'VAT has no deadlines until its periods are chosen.'],
    [
      'vat',
      isAnnualVat(facts.vatPeriod) && !facts.vatYearEnd,
      'Annual VAT has no deadlines without its year end.',
    ],
    ['payroll', !facts.payday, 'Payday reports (FPS) are left out until there is a payday.'],
    [
      'pension',
      !facts.pensionDutiesOn && !facts.lastReenrolmentOn,
      'The pension re-declaration is left out until the duties start date is known.',
    ],
  ];
  return checks
    .filter(([service, isMissing]) => isMissing && hasService(facts, service))
    .map(([service, , message]) => ({ service, message }));
}
