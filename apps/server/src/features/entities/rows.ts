import { type DeadlineFacts, isFlaggedStatus, SERVICES } from '@portal/domain';
import type { Keys } from '../../core/keys';
import { fold } from '../../core/search';
import type { Row } from '../../db/schema';
import { deadlineFactsOf } from '../obligations';

export type EntityRow = Row<'entities'>;

/** What can be said about an entity, with its references tidied and in the clear. */
export interface EntityFacts extends DeadlineFacts {
  name: string;
  companyNumber: string | null;
  utr: string | null;
  vatNumber: string | null;
  accountsOfficeReference: string | null;
}

type Reference = 'utr' | 'vatNumber';

export function referenceHash(keys: Keys, reference: Reference, value: string): string {
  return keys.hash('referenceIndex', `${reference}:${value}`);
}

export function factsOf(keys: Keys, row: EntityRow): EntityFacts {
  return {
    name: row.name,
    companyNumber: row.companyNumber,
    utr: row.sealedUtr && keys.unseal(`${row.id}/utr`, row.sealedUtr),
    vatNumber: row.sealedVatNumber && keys.unseal(`${row.id}/vatNumber`, row.sealedVatNumber),
    accountsOfficeReference:
      row.sealedAccountsOfficeReference &&
      keys.unseal(`${row.id}/accountsOfficeReference`, row.sealedAccountsOfficeReference),
    ...deadlineFactsOf(row),
  };
}

type FactColumns = Omit<
  EntityRow,
  | 'id'
  | 'firmId'
  | 'ownerId'
  | 'accountantId'
  | 'registerReading'
  | 'version'
  | 'endedOn'
  | 'erasedOn'
  | 'obligationsRevision'
  | 'rollsOn'
  | 'createdAt'
>;

function joined(services: EntityFacts['services']): string {
  return SERVICES.filter((service) => services.includes(service)).join();
}

export function columnsFor(keys: Keys, entityId: string, facts: EntityFacts): FactColumns {
  const { utr, vatNumber, accountsOfficeReference } = facts;
  return {
    kind: facts.kind,
    name: facts.name,
    sortName: fold(facts.name),
    searchText: fold(`${facts.name} ${facts.companyNumber ?? ''}`),
    companyNumber: facts.companyNumber,
    sealedUtr: utr && keys.seal('references', `${entityId}/utr`, utr),
    utrHash: utr && referenceHash(keys, 'utr', utr),
    sealedVatNumber: vatNumber && keys.seal('references', `${entityId}/vatNumber`, vatNumber),
    vatNumberHash: vatNumber && referenceHash(keys, 'vatNumber', vatNumber),
    yearEnd: facts.yearEnd,
    isPublic: facts.isPublic ? 1 : 0,
    incorporatedOn: facts.incorporatedOn,
    lastAccountsTo: facts.lastAccountsTo,
    lastConfirmationOn: facts.lastConfirmationOn,
    registerStatus: facts.registerStatus,
    isFlagged: isFlaggedStatus(facts.registerStatus) ? 1 : 0,
    sealedAccountsOfficeReference:
      accountsOfficeReference &&
      keys.seal('references', `${entityId}/accountsOfficeReference`, accountsOfficeReference),
    services: joined(facts.services),
    tradingSince: facts.tradingSince,
    vatPeriod: facts.vatPeriod,
    vatYearEnd: facts.vatYearEnd,
    payday: facts.payday,
    payeFrequency: facts.payeFrequency,
    pensionDutiesOn: facts.pensionDutiesOn,
    lastReenrolmentOn: facts.lastReenrolmentOn,
  };
}

/** The entries of `changes` that are given and differ from `current`. */
export function differences(current: EntityFacts, changes: Partial<EntityFacts>): Partial<EntityFacts> {
  const comparable = (value: EntityFacts[keyof EntityFacts]): unknown =>
    Array.isArray(value) ? joined(value) : value;
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([name, value]) =>
        name in current &&
        value !== undefined &&
        comparable(value) !== comparable(current[name as keyof EntityFacts]),
    ),
  );
}
