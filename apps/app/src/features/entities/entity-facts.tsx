import type { Entity } from '@portal/contract';
import { ENTITY_KIND_NAMES, formatDate, formatVatNumber, formatYearEnd } from '@portal/domain';
import type { ReactNode } from 'react';
import { Facts } from '@/ui/section';

export function kindName(entity: Pick<Entity, 'kind' | 'isPublic'>): string {
  return entity.isPublic && entity.kind === 'limited_company'
    ? 'Public limited company'
    : ENTITY_KIND_NAMES[entity.kind];
}

export function EntityFacts({ entity }: { entity: Entity }): ReactNode {
  return (
    <Facts
      facts={{
        Type: kindName(entity),
        'Company number': entity.companyNumber,
        'Companies House status': entity.registerStatus,
        'Tax reference (UTR)': entity.utr?.replace(/^\d{5}/, '$& '),
        'VAT number': entity.vatNumber && formatVatNumber(entity.vatNumber),
        'Accounts Office reference': entity.accountsOfficeReference,
        'Year end': entity.yearEnd && formatYearEnd(entity.yearEnd),
        Incorporated: entity.incorporatedOn && formatDate(entity.incorporatedOn),
        'Last accounts to': entity.lastAccountsTo && formatDate(entity.lastAccountsTo),
        'Last confirmation statement': entity.lastConfirmationOn && formatDate(entity.lastConfirmationOn),
      }}
    />
  );
}
