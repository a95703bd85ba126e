import type { NewRequests, RequestsSent } from '@portal/contract';
import {
  type AskedItem,
  type CalendarDate,
  MAX_REQUEST_ITEMS,
  recordsWantedBy,
  requestItemKey,
} from '@portal/domain';
import type { Tx } from '../../core/transaction';
import { orderedId } from '../../db/ordered-id';
import type { Database, Row } from '../../db/schema';

export type Checklist = Omit<NewRequests, 'obligationIds'>;
type Target = Awaited<ReturnType<typeof loadTargets>>[number];
type Skip = RequestsSent['skipped'][number]['reason'];

/** What one obligation's request gains. */
export interface Asking {
  target: Target;
  requestId: string;
  wantedBy: CalendarDate;
  items: AskedItem[];
  earlier: Row<'requests'> | undefined;
  firstPosition: number;
}

/** An entity's returns come before its payments, so that a checklist sent to both goes with the return. */
export function loadTargets(db: Database, firmId: string, ids: readonly string[]) {
  return db
    .selectFrom('obligations')
    .innerJoin('entities', 'entities.id', 'obligations.entityId')
    .select([
      'obligations.id',
      'entityId',
      'type',
      'action',
      'periodLabel',
      'periodEnd',
      'dueDate',
      'doneOn',
      'deletedAt',
    ])
    .select(['entities.name as entityName', 'endedOn'])
    .where('obligations.id', 'in', ids)
    .where('entities.firmId', '=', firmId)
    .orderBy('entities.name')
    .orderBy('action')
    .orderBy('obligations.id')
    .execute();
}

type Deadline = Pick<
  Target,
  'entityId' | 'type' | 'action' | 'periodLabel' | 'periodEnd' | 'dueDate' | 'doneOn'
>;

/** A return and its payment need the same records. Once the payment is done, only the return can chase them. */
function sharesRecords(target: Deadline, other: Deadline): boolean {
  if (other.entityId !== target.entityId || other.type !== target.type) return false;
  if (other.action === target.action || (other.action === 'pay' && other.doneOn)) return false;
  const isSamePeriod = (other.periodEnd ?? other.periodLabel) === (target.periodEnd ?? target.periodLabel);
  return isSamePeriod || (target.type !== 'other' && other.dueDate === target.dueDate);
}

function reasonToSkip({ endedOn, deletedAt, doneOn }: Target, had: number, gains: number): Skip | undefined {
  if (endedOn) return 'ended';
  if (deletedAt) return 'removed';
  if (doneOn) return 'done';
  if (gains === 0) return 'already_asked';
  return had + gains > MAX_REQUEST_ITEMS ? 'full' : undefined;
}

async function keysByRequest(db: Database, requestIds: string[]): Promise<Map<string, string[]>> {
  const keys = new Map(requestIds.map((id) => [id, [] as string[]]));
  if (requestIds.length === 0) return keys;
  const items = db
    .selectFrom('requestItems')
    .select(['requestId', 'label'])
    .where('requestId', 'in', requestIds);
  for (const item of await items.execute()) keys.get(item.requestId)?.push(requestItemKey(item));
  return keys;
}

export async function planRequests(
  tx: Tx,
  targets: readonly Target[],
  checklist: Checklist,
): Promise<{ askings: Asking[]; skipped: RequestsSent['skipped'] }> {
  const ofEntities = await tx.db
    .selectFrom('requests')
    .innerJoin('obligations', 'obligations.id', 'requests.obligationId')
    .selectAll('requests')
    .select(['type', 'action', 'periodLabel', 'periodEnd', 'dueDate', 'doneOn'])
    .where(
      'requests.entityId',
      'in',
      targets.map(({ entityId }) => entityId),
    )
    .where('withdrawnAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  const live = ofEntities.filter((request) =>
    targets.some((target) => request.obligationId === target.id || sharesRecords(target, request)),
  );
  const askedBefore = await keysByRequest(
    tx.db,
    live.map(({ id }) => id),
  );

  const askings: Asking[] = [];
  const skipped: RequestsSent['skipped'] = [];
  for (const target of targets) {
    const earlier = live.find(({ obligationId }) => obligationId === target.id);
    const keys = (earlier && askedBefore.get(earlier.id)) ?? [];
    const asked = [
      ...keys,
      ...live.filter((other) => sharesRecords(target, other)).flatMap(({ id }) => askedBefore.get(id) ?? []),
      ...askings
        .filter((other) => sharesRecords(target, other.target))
        .flatMap((other) => other.items.map(requestItemKey)),
    ];
    const items =
      asked.length > 0
        ? checklist.items.filter((item) => !asked.includes(requestItemKey(item)))
        : checklist.items;
    const reason = reasonToSkip(target, keys.length, items.length);
    if (reason) {
      skipped.push({ obligationId: target.id, entityName: target.entityName, reason });
      continue;
    }
    const standing = earlier?.missingCount && earlier.wantedBy >= tx.today ? earlier.wantedBy : null;
    const wantedBy = recordsWantedBy(tx.today, target.dueDate, checklist.wantedBy ?? standing);
    askings.push({
      target,
      requestId: earlier?.id ?? orderedId(),
      wantedBy,
      items,
      earlier,
      firstPosition: keys.length,
    });
  }
  return { askings, skipped };
}
