import type { OutputOf } from '@portal/contract';
import { addMonths, type CalendarDate, ROLES } from '@portal/domain';
import { LRUCache } from 'lru-cache';
import { type Caller, visibleTo } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import { compileOnce } from '../../db/compile-once';
import type { Database } from '../../db/schema';
import { Serialised } from '../../http/handler';
import { toObligation } from './rows';

/** Room for every dashboard of a practice of 6,000 clients. */
const MAX_CACHE_BYTES = 48 * 1024 * 1024;

type Dashboard = Serialised<OutputOf<'getDashboard'>>;

const revisionQueries = new Map(
  ROLES.map((role) => [
    role,
    compileOnce((db, entityId: string, userId: string, firmId: string) =>
      db
        .selectFrom('entities')
        .select('obligationsRevision')
        .where('id', '=', entityId)
        .where(visibleTo({ userId, firmId, role })),
    ),
  ]),
);

const selectShown = compileOnce((db, entityId: string, doneSince: CalendarDate) =>
  db
    .selectFrom('obligations')
    .selectAll()
    .where('entityId', '=', entityId)
    .where('deletedAt', 'is', null)
    .where((eb) => eb('doneOn', 'is', null).or('doneOn', '>=', doneSince))
    .orderBy('dueDate')
    .orderBy('id'),
);

const yearBefore = new LRUCache<CalendarDate, CalendarDate>({
  max: 1,
  memoMethod: (day) => addMonths(day, -12),
});

async function build(db: Database, entityId: string, today: CalendarDate): Promise<Dashboard> {
  const rows = await selectShown(db, entityId, yearBefore.memo(today));
  return new Serialised({ obligations: rows.map((row) => toObligation(row, today)), today });
}

/**
 * Each read asks the database for the caller's access and the entity's revision, in one query. Only the
 * bytes of the reply are kept, so they cannot go stale, whichever process writes.
 */
export function dashboardReader(
  deps: Dependencies,
): (caller: Caller, entityId: string) => Promise<Dashboard> {
  const cache = new LRUCache<string, { revision: number; today: CalendarDate; dashboard: Dashboard }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ dashboard }) => dashboard.bytes.length,
  });

  return async ({ role, userId, firmId }, entityId) => {
    const found = await revisionQueries.get(role)?.(deps.db, entityId, userId, firmId);
    const revision = found?.[0]?.obligationsRevision;
    if (revision === undefined) throw notFound();

    const today = todayAt(deps.clock.now());
    const cached = cache.get(entityId);
    if (cached?.revision === revision && cached.today === today) return cached.dashboard;
    const dashboard = await build(deps.db, entityId, today);
    cache.set(entityId, { revision, today, dashboard });
    return dashboard;
  };
}
