import type { CalendarDate } from '@portal/domain';
import type { Database } from '../db/schema';
import { sealChain } from './audit-chain';
import { todayAt } from './clock';
import type { Channel, Cluster } from './cluster';
import type { Dependencies } from './dependencies';
import type { Keys } from './keys';
import type { Notice } from './live';

/** One unit of work. A change, its audit row and its jobs all go through the same one. */
export interface Tx {
  db: Database;
  keys: Keys;
  now: Date;
  today: CalendarDate;
  /** Null for a command, a job or someone not signed in. */
  actorId: string | null;
  /** Sent to open sockets after the commit. */
  notices: Notice[];
  hasJobs: boolean;
  /** Set while records are made up in bulk, so that nobody is told of them. */
  isQuiet?: boolean;
}

export type Committed = Pick<Tx, 'notices' | 'hasJobs'>;

export function commitsOf(cluster: Cluster): Channel<Committed> {
  return cluster.channel('commits');
}

/** Part of the transaction, so other processes hear of it even if this one dies the moment it has committed. */
async function tellOtherProcesses(deps: Dependencies, { db, notices, hasJobs }: Tx): Promise<void> {
  if (deps.onCommit) {
    if (notices.length > 0 || hasJobs) await commitsOf(deps.cluster).tell({ notices, hasJobs }, db);
  } else if (notices.length > 0) {
    await db
      .updateTable('installation')
      .set((eb) => ({ outsideWrites: eb('outsideWrites', '+', 1) }))
      .execute();
  }
}

/**
 * Transactions run one at a time on both engines, so what `work` reads stays true until it commits.
 * Inside it use only `tx.db`, and make no network call.
 */
export async function transact<Result>(
  deps: Dependencies,
  actorId: string | null,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  let finished: Tx | undefined;
  try {
    return await deps.db.transaction().execute(async (db) => {
      const now = deps.clock.now();
      const tx: Tx = { db, keys: deps.keys, now, today: todayAt(now), actorId, notices: [], hasJobs: false };
      const result = await work(tx);
      await sealChain(db, deps.keys);
      await tellOtherProcesses(deps, tx);
      finished = tx;
      return result;
    });
  } finally {
    // A commit whose answer was lost may have landed, and a notice only ever says to look again.
    if (finished) deps.onCommit?.(finished);
  }
}
