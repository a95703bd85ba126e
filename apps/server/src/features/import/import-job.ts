import { audit } from '../../core/audit';
import { DAY_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { enqueue, type JobKind } from '../../core/jobs';
import type { Notice } from '../../core/live';
import { batchSizes, giveWay } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import { insertAll } from '../../db/insert-all';
import { addImport, findImport, type Import, recordLoaded, toSummary, updateImport } from './imports';
import { BATCH_ROWS, inBatches, loadBatch } from './load/load-batch';
import type { StaffChoices } from './load/plan';
import type { ClientRow } from './read/client';
import { openBatch, sealBatch } from './sealed-batch';
import { undoBatch } from './undo/undo-batch';

interface Payload {
  importId: string;
  firmId: string;
  choices: StaffChoices;
}

/** After this long a job hands on to a new one, so that other jobs get their turn and screens hear of progress. */
const TURN_MS = 400;
const GIVE_UP_MS = 7 * DAY_MS;

function progressNotice(firmId: string): Notice {
  return { event: { topic: 'imports' }, staffOf: firmId };
}

async function finish(tx: Tx, { id, firmId }: Import, state: Import['state']): Promise<void> {
  await updateImport(tx, id, { state });
  tx.notices.push(progressNotice(firmId), { event: { topic: 'people' }, staffOf: firmId });
  for (const topic of ['entities', 'obligations'] as const)
    tx.notices.push({ event: { topic }, everyoneOf: firmId });
}

async function loadNext(tx: Tx, target: Import, choices: StaffChoices, limit: number): Promise<boolean> {
  const waiting = { importId: target.id, isLoaded: 0 } as const;
  const next = await tx.db
    .selectFrom('importBatches')
    .selectAll()
    .where((eb) => eb.and(waiting))
    .orderBy('position')
    .limit(Math.ceil(limit / BATCH_ROWS))
    .execute();
  let current = target;
  for (const { position, sealed } of next) {
    const rows: ClientRow[] = openBatch(tx.keys, target.id, position, sealed);
    current = await recordLoaded(tx, current, position, await loadBatch(tx, target, rows, choices));
    await tx.db
      .deleteFrom('importBatches')
      .where((eb) => eb.and({ ...waiting, position }))
      .execute();
  }
  return next.length > 0;
}

async function undoNext(tx: Tx, target: Import, limit: number): Promise<boolean> {
  const count = await undoBatch(tx, target, limit);
  await updateImport(tx, target.id, { stepsDone: target.stepsDone + count });
  return count > 0;
}

/** About `limit` rows, in either direction. The database holds the place, so any process can carry on. Resolves to whether more remain. */
async function step(
  deps: Dependencies,
  { firmId, importId, choices }: Payload,
  limit: number,
): Promise<boolean> {
  return transact(deps, null, async (tx) => {
    const target = await findImport(tx.db, firmId, importId);
    if (target.state !== 'loading' && target.state !== 'undoing') return false;
    tx.actorId = target.actorId;
    const hasMore =
      target.state === 'loading'
        ? await loadNext(tx, target, choices, limit)
        : await undoNext(tx, target, limit);
    // Open screens fetch again once, at the end, and not after every batch.
    tx.notices.length = 0;
    if (!hasMore) await finish(tx, target, target.state === 'loading' ? 'loaded' : 'undone');
    return hasMore;
  });
}

export const importJob: JobKind<Payload> = {
  kind: 'import',
  async run(deps, payload) {
    const endAtMs = performance.now() + TURN_MS;
    for await (const limit of batchSizes()) {
      if (!(await step(deps, payload, limit))) return;
      if (performance.now() >= endAtMs) break;
    }
    await transact(deps, null, (tx) => carryOn(tx, payload));
  },
  onGiveUp: (deps, { firmId, importId }) =>
    transact(deps, null, async (tx) => {
      const target = await findImport(tx.db, firmId, importId);
      if (target.state === 'loading' || target.state === 'undoing') await finish(tx, target, 'stopped');
    }),
};

async function carryOn(tx: Tx, payload: Payload): Promise<void> {
  await enqueue(tx, importJob, payload, GIVE_UP_MS);
  tx.notices.push(progressNotice(payload.firmId));
}

/** Stores the rows and queues their loading. An id that is already in use starts nothing. */
export async function startImport(
  deps: Dependencies,
  { userId, firmId }: { userId: string; firmId: string },
  {
    importId,
    fileName,
    rows,
    choices,
  }: { importId: string; fileName: string; rows: ClientRow[]; choices: StaffChoices },
): Promise<Import> {
  const sealedBatches: string[] = [];
  for (const [position, batch] of inBatches(rows).entries()) {
    sealedBatches.push(sealBatch(deps.keys, importId, position, batch));
    await giveWay();
  }
  return transact(deps, userId, async (tx) => {
    if (await tx.db.selectFrom('imports').select('id').where('id', '=', importId).executeTakeFirst()) {
      return findImport(tx.db, firmId, importId);
    }
    const started = await addImport(tx, {
      id: importId,
      firmId,
      fileName,
      state: 'loading',
      stepCount: rows.length,
    });
    const batches = sealedBatches.map(
      (sealed, position) => ({ importId, isLoaded: 0, position, sealed }) as const,
    );
    await insertAll(tx.db, 'importBatches', batches);
    await carryOn(tx, { importId, firmId, choices });
    return started;
  });
}

export async function startUndoing(tx: Tx, firmId: string, importId: string): Promise<void> {
  const target = await findImport(tx.db, firmId, importId);
  if (target.state === 'undoing' || target.state === 'undone') return;
  if (!toSummary(target, tx.now).canUndo)
    throw new ApiError('conflict', 'This import has nothing left to undo.');
  const { count } = await tx.db
    .selectFrom('importedRecords')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and({ importId, isKept: 0 }))
    .executeTakeFirstOrThrow();
  await tx.db.deleteFrom('importBatches').where('importId', '=', importId).execute();
  await updateImport(tx, importId, {
    state: 'undoing',
    actorId: tx.actorId,
    stepCount: Number(count),
    stepsDone: 0,
  });
  await audit(tx, { action: 'import.undone', firmId, subjectId: importId });
  await carryOn(tx, { importId, firmId, choices: {} });
}
