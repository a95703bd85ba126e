import {
  type ChasingDates,
  type ChasingEventType,
  type RequestStatus,
  recordsWantedBy,
  requestProgress,
} from '@portal/domain';
import { type Caller, visibleTo } from '../../core/access';
import { audit } from '../../core/audit';
import { logChasing } from '../../core/chasing-log';
import { ApiError, notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';

export type Person = Pick<Caller, 'userId' | 'firmId' | 'role'>;
export type ItemRow = Row<'requestItems'>;

/** Requests, each with what it needs of its obligation and entity. */
export function requestRows(db: Database) {
  return db
    .selectFrom('requests')
    .innerJoin('obligations', 'obligations.id', 'requests.obligationId')
    .innerJoin('entities', 'entities.id', 'requests.entityId')
    .selectAll('requests')
    .select(['obligations.type', 'obligations.action', 'obligations.rule', 'obligations.periodLabel'])
    .select(['obligations.dueDate as deadline', 'obligations.doneOn', 'obligations.deletedAt'])
    .select(['entities.firmId', 'entities.name as entityName', 'entities.kind as entityKind', 'endedOn']);
}

type RequestQuery = ReturnType<typeof requestRows>;
export type RequestRow = Awaited<ReturnType<RequestQuery['executeTakeFirstOrThrow']>>;

export function visibleRequests(db: Database, person: Person): RequestQuery {
  return requestRows(db).where((eb) => visibleTo(person)(eb as never));
}

/** Those that are neither withdrawn nor closed. */
export function stillLive(query: RequestQuery): RequestQuery {
  return query
    .where('withdrawnAt', 'is', null)
    .where('obligations.doneOn', 'is', null)
    .where('obligations.deletedAt', 'is', null)
    .where('endedOn', 'is', null);
}

/** Those for which a client still has something to send. */
export function stillWanting(query: RequestQuery): RequestQuery {
  return stillLive(query).where('missingCount', '>', 0);
}

export function requireRequest(db: Database, person: Person, id: string): Promise<RequestRow> {
  return visibleRequests(db, person).where('requests.id', '=', id).executeTakeFirstOrThrow(notFound);
}

export interface PlacedItem {
  item: ItemRow;
  request: RequestRow;
}

export async function findItem(db: Database, person: Person, id: string): Promise<PlacedItem | undefined> {
  const item = await db.selectFrom('requestItems').selectAll().where('id', '=', id).executeTakeFirst();
  const request =
    item && (await visibleRequests(db, person).where('requests.id', '=', item.requestId).executeTakeFirst());
  return request && { item, request };
}

export async function requireItem(db: Database, person: Person, id: string): Promise<PlacedItem> {
  const placed = await findItem(db, person, id);
  if (!placed) throw notFound();
  return placed;
}

export function itemsOf(db: Database, requestIds: readonly string[]): Promise<ItemRow[]> {
  return db
    .selectFrom('requestItems')
    .selectAll()
    .where('requestId', 'in', requestIds)
    .orderBy('requestId')
    .orderBy('position')
    .execute();
}

export function statusOf(request: RequestRow): RequestStatus {
  if (request.withdrawnAt) return 'withdrawn';
  return request.doneOn || request.deletedAt || request.endedOn ? 'closed' : requestProgress(request);
}

export function isLive(request: RequestRow): boolean {
  return !['withdrawn', 'closed'].includes(statusOf(request));
}

export function requireLive(request: RequestRow): void {
  if (isLive(request)) return;
  const why = request.withdrawnAt ? 'has been withdrawn' : 'is closed';
  throw new ApiError('conflict', `This request ${why}, so nothing more is needed for it.`);
}

/** A deadline that is brought forward brings the wanted day with it. */
export function chasingDatesOf({
  askedOn,
  deadline,
  wantedBy,
  isPaused,
  resumesOn,
}: RequestRow): ChasingDates {
  return {
    askedOn,
    wantedBy: recordsWantedBy(askedOn, deadline, wantedBy),
    isPaused: isPaused === 1,
    resumesOn,
  };
}

export async function updateRequest(
  tx: Tx,
  { id }: Pick<RequestRow, 'id'>,
  columns: Partial<Row<'requests'>>,
): Promise<void> {
  await tx.db.updateTable('requests').set(columns).where('id', '=', id).execute();
}

/** Audits what someone did, adds it to the proof of chasing, and tells open screens. */
export async function recordDeed(
  tx: Tx,
  { userId }: Person,
  { id, firmId, entityId, obligationId }: RequestRow,
  deed: { type: ChasingEventType; details: string[]; documentId?: string },
): Promise<void> {
  await logChasing(tx, [{ ...deed, obligationId, personId: userId }]);
  await audit(tx, { action: `request.${deed.type}`, firmId, subjectId: id, relatedId: entityId });
  tx.notices.push({ event: { topic: 'requests', entityId }, staffOf: firmId });
}
