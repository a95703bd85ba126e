import type { WorkFilters } from '@portal/contract';
import { addMonths, type CalendarDate } from '@portal/domain';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { fieldError } from '../../core/errors';
import { searchEntityIds } from '../entities';
import { KeptWork, type WorkRow } from './kept-work';

/** Filed work is seldom listed, so its memory is given back. */
const FILED_KEPT_MS = 10 * 60_000;

type Test = (row: WorkRow) => boolean;

export interface Work {
  today: CalendarDate;
  /** All that is open in the firm, by due date. */
  open: readonly WorkRow[];
  /** What passes all three tests, by due date. */
  matching: WorkRow[];
  isInScope: Test;
  isAtStage: Test;
  isInDates: Test;
}

export type FindWork = (caller: Caller, filters: WorkFilters) => Promise<Work>;

async function scopeTest(deps: Dependencies, caller: Caller, filters: WorkFilters): Promise<Test> {
  const { type, action, accountant, search } = filters;
  const accountantId = accountant === 'me' ? caller.userId : accountant === 'none' ? null : accountant;
  const entityIds = search ? new Set(await searchEntityIds(deps, caller.firmId, search)) : undefined;
  return (row) =>
    (!type || row.type === type) &&
    (!action || row.action === action) &&
    (!accountant || row.entity.accountantId === accountantId) &&
    (!entityIds || entityIds.has(row.entityId));
}

export function workFinder(deps: Dependencies): FindWork {
  const openByFirm = new Map<string, KeptWork>();
  const filedByFirmAndDay = new LRUCache<string, KeptWork>({ ttl: FILED_KEPT_MS, ttlAutopurge: true });

  function readOpen(firmId: string): Promise<readonly WorkRow[]> {
    const kept = openByFirm.get(firmId) ?? new KeptWork(deps, firmId);
    openByFirm.set(firmId, kept);
    return kept.read();
  }

  function readFiled(firmId: string, today: CalendarDate): Promise<readonly WorkRow[]> {
    const key = `${firmId} ${today}`;
    const kept = filedByFirmAndDay.get(key) ?? new KeptWork(deps, firmId, addMonths(today, -12));
    filedByFirmAndDay.set(key, kept);
    return kept.read();
  }

  return async (caller, filters) => {
    const { stage, from, to } = filters;
    if (from && to && from > to) throw fieldError('to', 'The last due date is before the first.');
    const today = todayAt(deps.clock.now());
    const [open, isInScope] = await Promise.all([readOpen(caller.firmId), scopeTest(deps, caller, filters)]);
    const isAtStage: Test = (row) => !stage || stage === 'filed' || row.stage === stage;
    const isInDates: Test = ({ dueDate }) => (!from || dueDate >= from) && (!to || dueDate <= to);
    const rows = stage === 'filed' ? await readFiled(caller.firmId, today) : open;
    const matching = rows.filter((row) => isInScope(row) && isAtStage(row) && isInDates(row));
    return { today, open, matching, isInScope, isAtStage, isInDates };
  };
}
