import fc from 'fast-check';
import { addDays, type CalendarDate, daysBetween } from '../dates';
import type { FilingFacts } from '../deadlines/facts';
import { type DeadlineFacts, NO_SERVICES } from '../deadlines/services';

export const SEEDED = { seed: 20_200_501, numRuns: 300 };

export function anyDate(
  from: CalendarDate = '1990-01-01',
  to: CalendarDate = '2060-12-31',
): fc.Arbitrary<CalendarDate> {
  return fc.nat(daysBetween(from, to)).map((days) => addDays(from, days));
}

/** A private company of which nothing is known but the given facts. */
export function company(facts: Partial<FilingFacts> = {}): FilingFacts {
  return {
    kind: 'limited_company',
    isPublic: false,
    yearEnd: null,
    incorporatedOn: null,
    lastAccountsTo: null,
    lastConfirmationOn: null,
    registerStatus: null,
    ...facts,
  };
}

export function served(facts: Partial<DeadlineFacts> = {}): DeadlineFacts {
  return { ...company(), ...NO_SERVICES, ...facts };
}
