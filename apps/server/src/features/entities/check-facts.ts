import {
  type CalendarDate,
  DEADLINE_RULES,
  ENTITY_KIND_NAMES,
  type EntityKind,
  formatDate,
  RULES,
  SERVICE_NAMES,
  type Service,
  servicesFor,
} from '@portal/domain';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { loadSeries, withLastFilings } from '../obligations';
import { differences, type EntityFacts, type EntityRow, factsOf } from './rows';

type Facts = Partial<EntityFacts>;

const FILING_FIELDS = DEADLINE_RULES.map((rule) => RULES[rule].lastFiling);

const IN_ORDER = [
  ['incorporatedOn', 'tradingSince', 'Trade cannot start before the date of incorporation.'],
  ['pensionDutiesOn', 'lastReenrolmentOn', 'A re-enrolment cannot be before the duties start date.'],
] as const;

export function checkServices(kind: EntityKind, services: readonly Service[] = []): void {
  const misfit = services.find((service) => !servicesFor(kind).includes(service));
  if (!misfit) return;
  throw fieldError('services', `${SERVICE_NAMES[misfit]} is not a service for “${ENTITY_KIND_NAMES[kind]}”.`);
}

/** Judges only what was typed, so an oddity that came from the register never blocks another edit. */
export function checkDates(typed: Facts, today: CalendarDate, known: Facts = {}): void {
  const facts = { ...known, ...typed };
  if (typed.incorporatedOn && typed.incorporatedOn > today) {
    throw fieldError('incorporatedOn', 'The date of incorporation cannot be in the future.');
  }
  if (typed.lastReenrolmentOn && typed.lastReenrolmentOn > today) {
    throw fieldError('lastReenrolmentOn', 'The last re-enrolment cannot be in the future.');
  }
  for (const [earlier, later, message] of IN_ORDER) {
    const [first, second] = [facts[earlier], facts[later]];
    if (!first || !second || first <= second) continue;
    if (typed[later] || typed[earlier]) throw fieldError(typed[later] ? later : earlier, message);
  }
  for (const field of FILING_FIELDS) {
    const filing = facts[field];
    if (!filing) continue;
    if (typed[field] && filing > today) throw fieldError(field, 'The last filing cannot be in the future.');
    if (!facts.incorporatedOn || filing >= facts.incorporatedOn) continue;
    if (typed[field]) throw fieldError(field, 'The last filing cannot be before the date of incorporation.');
    if (typed.incorporatedOn) {
      throw fieldError(
        'incorporatedOn',
        `This cannot be after the last filing, made up to ${formatDate(filing)}.`,
      );
    }
  }
}

/** What a member of staff really changed, once it has passed the checks. */
export async function checkedEdits(
  tx: Pick<Tx, 'db' | 'keys' | 'today'>,
  entity: EntityRow,
  changes: Facts,
): Promise<Facts> {
  const stored = factsOf(tx.keys, entity);
  const series = await loadSeries(tx.db, entity.id);
  // A form sends back the last filings that it was shown. Storing those would outlast a later reopening.
  const shown = withLastFilings(stored, series);
  const edits = differences(shown, changes);

  const notPersonal =
    entity.kind === 'personal' && Object.keys(edits).find((field) => field !== 'utr' && field !== 'services');
  if (notPersonal) {
    throw fieldError(notPersonal, 'Personal tax follows its owner, and takes only a UTR and services.');
  }
  checkServices(edits.kind ?? stored.kind, edits.services);
  // A new kind takes with it the services that only the old one could have.
  const { kind } = edits;
  if (kind) edits.services ??= stored.services.filter((service) => servicesFor(kind).includes(service));
  checkDates(edits, tx.today, shown);

  const outcome = withLastFilings({ ...stored, ...edits }, series);
  for (const field of FILING_FIELDS) {
    const [typed, last] = [edits[field], outcome[field]];
    if (typed && last && typed < last) {
      throw fieldError(
        field,
        `A filing made up to ${formatDate(last)} is marked done. Reopen that one first.`,
      );
    }
  }
  return edits;
}
