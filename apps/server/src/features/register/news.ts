import type { Page, RegisterNews } from '@portal/contract';
import type { Caller } from '../../core/access';
import { requireEntity } from '../../core/access';
import { audit } from '../../core/audit';
import { ApiError, notFound } from '../../core/errors';
import { pageByName } from '../../core/paging';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { companiesToCheck, NO_NEWS } from './checks';
import { reopenUnfiled, takeEntry } from './compare';

export async function listNews(
  db: Database,
  firmId: string,
  paging: { cursor?: string; limit: number },
): Promise<Page<RegisterNews>> {
  const waiting = db.selectFrom('registerChecks').select('entityId').where('newsId', 'is not', null);
  const query = companiesToCheck(db, firmId)
    .select(['id', 'sortName', 'name', 'registerChecks.companyNumber', 'newsId', 'news', 'reading'])
    .$narrowType<{ companyNumber: string; newsId: string; news: string }>()
    .where('id', 'in', waiting)
    .where('isIgnored', '=', 0);
  const { items, nextCursor } = await pageByName(query, paging);
  return {
    nextCursor,
    items: items.map(({ id, name, companyNumber, newsId, news, reading }) => ({
      id: newsId,
      entityId: id,
      entityName: name,
      companyNumber,
      news: JSON.parse(news),
      canConfirm: reading !== null,
    })),
  };
}

function requireNews(
  { db }: Tx,
  { firmId }: Caller,
  newsId: string,
): Promise<{ id: string; reading: string | null }> {
  return companiesToCheck(db, firmId)
    .select(['id', 'reading'])
    .where('newsId', '=', newsId)
    .executeTakeFirstOrThrow(notFound);
}

export async function confirmNews(tx: Tx, caller: Caller, newsId: string): Promise<void> {
  const { id, reading } = await requireNews(tx, caller, newsId);
  if (!reading) throw new ApiError('conflict', 'Companies House has no such company. Correct its number.');
  const theirs = JSON.parse(reading);
  await takeEntry(tx, await requireEntity(tx.db, caller, id), theirs);
  await reopenUnfiled(tx, await requireEntity(tx.db, caller, id), theirs);
  await tx.db.updateTable('registerChecks').set(NO_NEWS).where('entityId', '=', id).execute();
  await audit(tx, { action: 'register.confirmed', firmId: caller.firmId, subjectId: id });
  tx.notices.push({ event: { topic: 'register' }, staffOf: caller.firmId });
}

export async function ignoreNews(tx: Tx, caller: Caller, newsId: string): Promise<void> {
  const { id } = await requireNews(tx, caller, newsId);
  await tx.db.updateTable('registerChecks').set({ isIgnored: 1 }).where('entityId', '=', id).execute();
  await audit(tx, { action: 'register.ignored', firmId: caller.firmId, subjectId: id });
  tx.notices.push({ event: { topic: 'register' }, staffOf: caller.firmId });
}
