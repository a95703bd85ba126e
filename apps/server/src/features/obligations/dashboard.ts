import type { OutputOf } from '@portal/contract';
import { addMonths, type CalendarDate, isStaff, ROLES } from '@portal/domain';
import { LRUCache } from 'lru-cache';
import { type Caller, visibleTo } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import { compileOnce } from '../../db/compile-once';
import type { Database } from '../../db/schema';
import { Serialised } from '../../http/handler';
import { documentIdsOf, loadAttached } from './attached-documents';
import { toObligation } from './rows';

/** Room for every dashboard of a practice of 6,000 clients. */
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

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

/** They are one and the same unless a firm-only document is attached. */
interface Dashboards {
  forStaff: Dashboard;
  forClients: Dashboard;
}

/** What a kept reply was built from. */
interface Basis {
  revision: number;
  today: CalendarDate;
  returnCount: number;
}

async function build(db: Database, entityId: string, today: CalendarDate): Promise<Dashboards> {
  const rows = await selectShown(db, entityId, yearBefore.memo(today));
  const attached = await loadAttached(db, entityId);
  const serialise = (isForStaff: boolean): Dashboard => {
    const obligations = rows.map((row) =>
      toObligation(row, today, documentIdsOf(attached, row.id, isForStaff)),
    );
    return new Serialised({ obligations, today });
  };
  const forStaff = serialise(true);
  return { forStaff, forClients: attached.some((link) => link.isFirmOnly) ? serialise(false) : forStaff };
}

/**
 * Each read asks the database for the caller's access and the entity's revision, in one query. Only the
 * bytes of the reply are kept, so they cannot go stale, whichever process writes.
 */
export function dashboardReader(
  deps: Dependencies,
): (caller: Caller, entityId: string) => Promise<Dashboard> {
  const cache = new LRUCache<string, Dashboards & Basis>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ forStaff, forClients }) =>
      forStaff.bytes.length + (forClients === forStaff ? 0 : forClients.bytes.length),
  });

  return async ({ role, userId, firmId }, entityId) => {
    const { returnCount } = deps.cluster;
    const found = await revisionQueries.get(role)?.(deps.db, entityId, userId, firmId);
    const revision = found?.[0]?.obligationsRevision;
    if (revision === undefined) throw notFound();

    const today = todayAt(deps.clock.now());
    let kept = cache.get(entityId);
    if (kept?.revision !== revision || kept.today !== today || kept.returnCount !== returnCount) {
      kept = { revision, today, returnCount, ...(await build(deps.db, entityId, today)) };
      cache.set(entityId, kept);
    }
    return isStaff(role) ? kept.forStaff : kept.forClients;
  };
}
