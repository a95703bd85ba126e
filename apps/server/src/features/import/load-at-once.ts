import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Dependencies } from '../../core/dependencies';
import { CommandError } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import { addImport, findImport, hasChanges, recordLoaded, updateImport } from './imports';
import { inBatches, type LoadedPlan, loadBatch } from './load/load-batch';
import type { StaffChoices } from './load/plan';
import { Report } from './load/report';
import type { ClientRow } from './read/client';

interface Loading {
  firmId: string;
  fileName: string;
  choices: StaffChoices;
  /** Whether a server may be using the database. */
  isShared: boolean;
  onProgress(doneCount: number): void;
}

/**
 * A server that wants SQLite's write lock asks every 25 ms or less at first, and only every 100 ms
 * after a while. A transaction that is this short, with this pause after it, always lets it in early.
 */
const BESIDE_A_SERVER = { workMs: 15, pauseMs: 25 };
const ALONE = { workMs: 1000, pauseMs: 0 };

async function addToReport({ db }: Tx, report: Report, plans: LoadedPlan[]): Promise<void> {
  const entityIds = plans.map(({ entityId }) => entityId ?? '');
  const open = await db
    .selectFrom('obligations')
    .select(['entityId', 'rule', 'type', 'dueDate'])
    .where('entityId', 'in', entityIds)
    .where('doneOn', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  report.add(plans, (plan) => open.filter(({ entityId }) => entityId === plan.entityId));
}

/** A run that changed nothing leaves no trace. */
async function finish(tx: Tx, importId: string, { counts }: Report): Promise<void> {
  if (hasChanges(counts)) return updateImport(tx, importId, { state: 'loaded' });
  await tx.db.deleteFrom('importBatches').where('importId', '=', importId).execute();
  await tx.db.deleteFrom('imports').where('id', '=', importId).execute();
}

/** For the command. The import stands as stopped until its last batch, since nothing carries it on if it is cut short. */
export async function loadAtOnce(
  deps: Dependencies,
  rows: readonly ClientRow[],
  loading: Loading,
): Promise<Report> {
  const { firmId, fileName, choices } = loading;
  const { workMs, pauseMs } = loading.isShared ? BESIDE_A_SERVER : ALONE;
  const id = randomUUID();
  const report = new Report();
  const batches = inBatches(rows);
  await transact(deps, null, (tx) =>
    addImport(tx, { id, firmId, fileName, state: 'stopped', stepCount: rows.length }),
  );

  let [position, doneCount] = [0, 0];
  async function loadSome(tx: Tx): Promise<void> {
    const endAtMs = performance.now() + workMs;
    for (const batch of batches.slice(position)) {
      const current = await findImport(tx.db, firmId, id);
      if (current.state !== 'stopped')
        throw new CommandError('This import is being undone in the app, so it has stopped.');
      const plans = await loadBatch(tx, current, batch, choices);
      await recordLoaded(tx, current, position, plans);
      await addToReport(tx, report, plans);
      position += 1;
      doneCount += batch.length;
      if (performance.now() >= endAtMs) break;
    }
    if (position === batches.length) await finish(tx, id, report);
  }

  do {
    if (position > 0) await pause(pauseMs);
    await transact(deps, null, loadSome);
    loading.onProgress(doneCount);
  } while (position < batches.length);
  return report;
}
