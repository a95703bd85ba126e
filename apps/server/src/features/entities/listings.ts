import type { CalendarDate } from '@portal/domain';
import type { Database } from '../../db/schema';
import { entityIdsDueSoon, entityIdsOverdue } from '../obligations';

/** What an entity is searched, counted and filtered by. */
export interface Listing {
  id: string;
  entityId: string;
  sortName: string;
  /** Its name and number. */
  ownText: string;
  /** The same, and its contacts' names and addresses. */
  fullText: string;
  accountantId: string | null;
  isPersonal: boolean;
  isEnded: boolean;
  isFlagged: boolean;
  isOverdue: boolean;
  isDueSoon: boolean;
}

export type ListingTest = (listing: Listing) => boolean;

export async function loadListings(
  db: Database,
  firmId: string,
  today: CalendarDate,
  ids: string[],
): Promise<Listing[]> {
  const rows = await db
    .selectFrom('entities')
    .select(['id', 'firmId', 'sortName', 'searchText', 'accountantId', 'kind', 'endedOn', 'isFlagged'])
    .select((eb) => [
      eb
        .selectFrom('entityClients')
        .innerJoin('users', 'users.id', 'entityClients.userId')
        .select(({ fn, val }) => fn.agg<string>('string_agg', ['users.searchText', val(' ')]).as('text'))
        .whereRef('entityId', '=', 'entities.id')
        .as('contactsText'),
      eb.exists(entityIdsOverdue(db, today).where('entityId', '=', eb.ref('entities.id'))).as('isOverdue'),
      eb.exists(entityIdsDueSoon(db, today).where('entityId', '=', eb.ref('entities.id'))).as('isDueSoon'),
    ])
    .where('id', 'in', ids)
    .execute();
  return rows
    .filter((row) => row.firmId === firmId)
    .map((row) => ({
      id: row.id,
      entityId: row.id,
      sortName: row.sortName,
      ownText: row.searchText,
      fullText: [row.searchText, row.contactsText].join(' '),
      accountantId: row.accountantId,
      isPersonal: row.kind === 'personal',
      isEnded: row.endedOn !== null,
      isFlagged: row.isFlagged === 1,
      isOverdue: Boolean(row.isOverdue),
      isDueSoon: Boolean(row.isDueSoon),
    }));
}
