import { type CalendarDate, formatYearEnd, IMPORT_FIELD_NAMES, SERVICES, type Service } from '@portal/domain';
import type { EntityFacts } from '../../entities';
import type { Client } from '../read/client';

const FILLED_IN = [
  'companyNumber',
  'utr',
  'vatNumber',
  'accountsOfficeReference',
  'yearEnd',
  'incorporatedOn',
  'lastAccountsTo',
  'lastConfirmationOn',
  'tradingSince',
  'vatPeriod',
  'vatYearEnd',
  'payday',
  'payeFrequency',
  'pensionDutiesOn',
  'lastReenrolmentOn',
] as const;
type Fact = (typeof FILLED_IN)[number];

/** These move on as deadlines are marked done, so any list is soon behind. */
export const FILINGS: readonly string[] = ['lastAccountsTo', 'lastConfirmationOn'];

function comparable(fact: Fact, value: unknown): unknown {
  if (fact === 'vatYearEnd') return String(value).slice(5, 7);
  return fact === 'yearEnd' ? formatYearEnd(value as CalendarDate).replace('29 Feb', '28 Feb') : value;
}

/** A client list adds what is missing. It never overwrites, and `disputed` names where it differs. */
export function fillIn(
  stored: EntityFacts,
  said: Client['facts'],
  services: readonly Service[],
): { changes: Partial<EntityFacts>; disputed: string[] } {
  const changes: Partial<EntityFacts> = {};
  const disputed: string[] = [];
  const paysPaye = stored.services.includes('payroll') || stored.services.includes('cis');
  for (const fact of FILLED_IN) {
    const [ours, theirs] = [stored[fact], said[fact]];
    if (!theirs || (ours && comparable(fact, ours) === comparable(fact, theirs))) continue;
    if (stored.kind === 'personal' && fact !== 'utr') continue;
    if (!ours || (fact === 'payeFrequency' && !paysPaye)) Object.assign(changes, { [fact]: theirs });
    else if (!FILINGS.includes(fact)) disputed.push(IMPORT_FIELD_NAMES[fact]);
  }
  if (services.some((service) => !stored.services.includes(service))) {
    changes.services = SERVICES.filter((service) => [...stored.services, ...services].includes(service));
  }
  return { changes, disputed };
}
