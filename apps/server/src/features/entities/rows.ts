import { type FilingFacts, isFlaggedStatus } from '@portal/domain';
import type { Keys } from '../../core/keys';
import { fold } from '../../core/search';
import type { Row } from '../../db/schema';
import { filingFactsOf } from '../obligations';

export type EntityRow = Row<'entities'>;

/** What can be said about an entity, with its references tidied and in the clear. */
export interface EntityFacts extends FilingFacts {
  name: string;
  companyNumber: string | null;
  utr: string | null;
  vatNumber: string | null;
}

type Reference = 'utr' | 'vatNumber';

export function referenceHash(keys: Keys, reference: Reference, value: string): string {
  return keys.hash('referenceIndex', `${reference}:${value}`);
}

export function factsOf(keys: Keys, row: EntityRow): EntityFacts {
  return {
    ...filingFactsOf(row),
    name: row.name,
    companyNumber: row.companyNumber,
    utr: row.sealedUtr && keys.unseal(`${row.id}/utr`, row.sealedUtr),
    vatNumber: row.sealedVatNumber && keys.unseal(`${row.id}/vatNumber`, row.sealedVatNumber),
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
  | 'createdAt'
>;

export function columnsFor(keys: Keys, entityId: string, facts: EntityFacts): FactColumns {
  const { utr, vatNumber } = facts;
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
  };
}

/** The entries of `changes` that are given and differ from `current`. */
export function differences(current: EntityFacts, changes: Partial<EntityFacts>): Partial<EntityFacts> {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([name, value]) =>
        name in current && value !== undefined && value !== current[name as keyof EntityFacts],
    ),
  );
}
