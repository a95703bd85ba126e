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

export function loadTargets(db: Database, firmId: string, ids: readonly string[]) {
  return db
    .selectFrom('obligations')
    .innerJoin('entities', 'entities.id', 'obligations.entityId')
    .select([
      'obligations.id',
      'entityId',
      'type',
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
    .orderBy('obligations.id')
    .execute();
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
  const live = await tx.db
    .selectFrom('requests')
    .selectAll()
    .where(
      'obligationId',
      'in',
      targets.map(({ id }) => id),
    )
    .where('withdrawnAt', 'is', null)
    .execute();
  const askedBefore = await keysByRequest(
    tx.db,
    live.map(({ id }) => id),
  );

  const askings: Asking[] = [];
  const skipped: RequestsSent['skipped'] = [];
  for (const target of targets) {
    const earlier = live.find(({ obligationId }) => obligationId === target.id);
    const keys = (earlier && askedBefore.get(earlier.id)) ?? [];
    const items = earlier
      ? checklist.items.filter((item) => !keys.includes(requestItemKey(item)))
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
