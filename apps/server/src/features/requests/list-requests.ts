import type { RecordsRequest } from '@portal/contract';
import { requireEntity } from '../../core/access';
import { notFound } from '../../core/errors';
import { findObligation } from '../documents';
import { type Reader, toRequests } from './replies';
import { type Person, requestRows, stillLive, visibleRequests } from './rows';

const LISTED = 50;

export async function listUnfinished(reader: Reader, person: Person): Promise<RecordsRequest[]> {
  const rows = await stillLive(visibleRequests(reader.db, person))
    .where((eb) => eb('missingCount', '>', 0).or('toReviewCount', '>', 0))
    .orderBy('wantedBy')
    .orderBy('requests.id')
    .execute();
  return toRequests(reader, person, rows);
}

export async function listForEntity(
  reader: Reader,
  person: Person,
  entityId: string,
): Promise<RecordsRequest[]> {
  await requireEntity(reader.db, person, entityId);
  const rows = await requestRows(reader.db)
    .where('requests.entityId', '=', entityId)
    .where('withdrawnAt', 'is', null)
    .orderBy('sentAt', 'desc')
    .orderBy('requests.id')
    .limit(LISTED)
    .execute();
  return toRequests(reader, person, rows);
}

export async function findForObligation(
  reader: Reader,
  person: Person,
  obligationId: string,
): Promise<RecordsRequest | null> {
  if (!(await findObligation(reader.db, person, obligationId))) throw notFound();
  const rows = await requestRows(reader.db)
    .where('obligationId', '=', obligationId)
    .where('withdrawnAt', 'is', null)
    .execute();
  return (await toRequests(reader, person, rows))[0] ?? null;
}
