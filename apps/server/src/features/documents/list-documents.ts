import type { Document, DocumentFilters, Page } from '@portal/contract';
import { isStaff } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import { requireEntity } from '../../core/access';
import { pageBySequence } from '../../core/paging';
import { containsWord, searchWords } from '../../core/search';
import type { Database, Schema } from '../../db/schema';
import { type Person, toDocuments } from './rows';

/** The finished documents of an entity that match. The caller has checked access to the entity. */
export function matchingDocuments(
  db: Database,
  person: Pick<Person, 'role'>,
  entityId: string,
  { taxYear, category, search, obligationId }: DocumentFilters,
): SelectQueryBuilder<Schema, 'documents', object> {
  let query = db.selectFrom('documents').where('entityId', '=', entityId).where('state', '=', 'done');
  if (!isStaff(person.role)) query = query.where('isFirmOnly', '=', 0);
  if (taxYear) query = query.where('taxYear', '=', taxYear);
  if (category) query = query.where('category', '=', category);
  if (obligationId) {
    const attached = db
      .selectFrom('attachments')
      .select('documentId')
      .where('obligationId', '=', obligationId);
    query = query.where('id', 'in', attached);
  }
  for (const word of searchWords(search)) query = query.where(containsWord('searchText', word));
  return query;
}

export async function listDocuments(
  db: Database,
  person: Person,
  entityId: string,
  { cursor, limit, ...filters }: DocumentFilters & { cursor?: string; limit: number },
): Promise<Page<Document>> {
  await requireEntity(db, person, entityId);
  const matching = matchingDocuments(db, person, entityId, filters).selectAll();
  const { items, nextCursor } = await pageBySequence(matching, { cursor, limit });
  return { items: await toDocuments(db, items), nextCursor };
}
