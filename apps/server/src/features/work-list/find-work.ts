import type { WorkFilters } from '@portal/contract';
import { addMonths, type CalendarDate, ruleOf } from '@portal/domain';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { fieldError } from '../../core/errors';
import type { Kept } from '../../core/kept-by-entity';
import { firstIndexWhere } from '../../core/sorted';
import { searchEntityIds } from '../entities';
import { byDueDate, type KeptWork, keepWork, type WorkRow } from './kept-work';

/** Filed work is seldom listed, so its memory is given back. */
const FILED_KEPT_MS = 10 * 60_000;

/** Up to this many, gathering and sorting the entities' rows is quicker than going through all the firm's. */
const FEW_ENTITIES = 200;

type Test = (row: WorkRow) => boolean;

export interface Work {
  today: CalendarDate;
  /** All that is open in the firm. */
  open: Kept<WorkRow>;
  /** The same, or what is filed if the filters ask for that. */
  listed: Kept<WorkRow>;
  /** Those that the search finds, if there is one. */
  entityIds: readonly string[] | undefined;
  dates: Pick<WorkFilters, 'from' | 'to'>;
  isInScope: Test;
  isAtStage: Test;
  isInDates: Test;
}

export type FindWork = (caller: Caller, filters: WorkFilters) => Promise<Work>;

export function isTaxReturn(row: WorkRow): boolean {
  const rule = ruleOf(row);
  return rule === 'sa_return' || rule === 'partnership_return' || rule === 'corporation_tax_return';
}

function scopeTest(caller: Caller, { type, action, accountant }: WorkFilters): Test {
  const accountantId = accountant === 'me' ? caller.userId : accountant === 'none' ? null : accountant;
  return (row) =>
    (!type || row.type === type) &&
    (!action || (action === 'tax_return' ? isTaxReturn(row) : row.action === action)) &&
    (!accountant || row.entity.accountantId === accountantId);
}

/** The rows that pass every filter are those of `rows`, by due date, that pass `isMatch`. */
export function candidatesOf(work: Work): { rows: readonly WorkRow[]; isMatch: Test } {
  const {
    listed,
    entityIds,
    dates: { from, to },
    isInScope,
    isAtStage,
  } = work;
  const isFew = entityIds && entityIds.length <= FEW_ENTITIES;
  const rows = isFew
    ? entityIds.flatMap((id) => listed.byEntity.get(id) ?? []).sort(byDueDate)
    : listed.sorted;
  const found = entityIds && !isFew ? new Set(entityIds) : undefined;
  return {
    rows: rows.slice(
      from && firstIndexWhere(rows, ({ dueDate }) => dueDate >= from),
      to && firstIndexWhere(rows, ({ dueDate }) => dueDate > to),
    ),
    isMatch: (row) => isInScope(row) && isAtStage(row) && (!found || found.has(row.entityId)),
  };
}

export function workFinder(deps: Dependencies): FindWork {
  const openByFirm = new Map<string, KeptWork>();
  const filedByFirmAndDay = new LRUCache<string, KeptWork>({ ttl: FILED_KEPT_MS, ttlAutopurge: true });

  function readOpen(firmId: string): Promise<Kept<WorkRow>> {
    const kept = openByFirm.get(firmId) ?? keepWork(deps, firmId);
    openByFirm.set(firmId, kept);
    return kept.read();
  }

  function readFiled(firmId: string, today: CalendarDate): Promise<Kept<WorkRow>> {
    const key = `${firmId} ${today}`;
    const kept = filedByFirmAndDay.get(key) ?? keepWork(deps, firmId, addMonths(today, -12));
    filedByFirmAndDay.set(key, kept);
    return kept.read();
  }

  return async (caller, filters) => {
    const { search, stage, from, to } = filters;
    if (from && to && from > to) throw fieldError('to', 'The last due date is before the first.');
    const today = todayAt(deps.clock.now());
    const entityIds = search ? await searchEntityIds(deps, caller.firmId, search) : undefined;
    const open = await readOpen(caller.firmId);
    const isInScope = scopeTest(caller, filters);
    const isAtStage: Test = (row) => !stage || stage === 'filed' || row.stage === stage;
    const isInDates: Test = ({ dueDate }) => (!from || dueDate >= from) && (!to || dueDate <= to);
    const listed = stage === 'filed' ? await readFiled(caller.firmId, today) : open;
    return { today, open, listed, entityIds, dates: { from, to }, isInScope, isAtStage, isInDates };
  };
}
