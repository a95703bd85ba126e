import type { ImportCounts, ImportDetails, ImportSummary } from '@portal/contract';
import { IMPORT_UNDO_DAYS } from '@portal/domain';
import { audit } from '../../core/audit';
import { DAY_MS, timestampAfter } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import type { Plan } from './load/plan';
import { addCounts, NO_COUNTS } from './load/report';
import { openBatch, sealBatch } from './sealed-batch';

export type Import = Row<'imports'>;
type Reader = Pick<Tx, 'db' | 'keys' | 'now'>;

const MAX_LISTED = 1000;

export function findImport(db: Database, firmId: string, id: string): Promise<Import> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .where('firmId', '=', firmId)
    .executeTakeFirstOrThrow(notFound);
}

export async function addImport(
  tx: Tx,
  fields: Pick<Import, 'id' | 'firmId' | 'fileName' | 'state' | 'stepCount'>,
): Promise<Import> {
  const last = await tx.db
    .selectFrom('imports')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const row = {
    ...fields,
    sequence: (last?.sequence ?? 0) + 1,
    actorId: tx.actorId,
    stepsDone: 0,
    counts: JSON.stringify(NO_COUNTS),
    createdAt: tx.now.toISOString(),
  };
  await tx.db.insertInto('imports').values(row).execute();
  return row;
}

export async function updateImport(tx: Tx, id: string, changes: Partial<Import>): Promise<void> {
  await tx.db.updateTable('imports').set(changes).where('id', '=', id).execute();
}

export function hasChanges({ added, updated }: ImportCounts): boolean {
  return added + updated > 0;
}

/** Counts a batch that has loaded, and keeps its rows' problems. */
export async function recordLoaded(
  tx: Tx,
  target: Import,
  position: number,
  plans: readonly Plan[],
): Promise<Import> {
  const { id: importId, firmId } = target;
  const before: ImportCounts = JSON.parse(target.counts);
  const counts = addCounts(before, plans);
  const progress = { counts: JSON.stringify(counts), stepsDone: target.stepsDone + plans.length };
  await updateImport(tx, importId, progress);
  if (hasChanges(counts) && !hasChanges(before))
    await audit(tx, { action: 'import.loaded', firmId, subjectId: importId });

  const problems: ImportDetails['problems'] = plans
    .filter((plan) => plan.problems.length > 0)
    .map(({ row, outcome, problems }) => ({ line: row.line, name: row.label.name, outcome, problems }));
  if (problems.length > 0) {
    const sealed = sealBatch(tx.keys, importId, position, problems);
    await tx.db.insertInto('importBatches').values({ importId, isLoaded: 1, position, sealed }).execute();
  }
  return { ...target, ...progress };
}

function oldestUndoable(now: Date): string {
  return timestampAfter(now, -IMPORT_UNDO_DAYS * DAY_MS);
}

export function toSummary(row: Import, now: Date): ImportSummary {
  const { id, fileName, state, createdAt, stepsDone, stepCount } = row;
  const counts: ImportCounts = JSON.parse(row.counts);
  const isOpen = state === 'loading' || (['loaded', 'stopped'].includes(state) && hasChanges(counts));
  return {
    id,
    fileName,
    state,
    createdAt,
    percentDone: stepCount > 0 ? Math.floor((100 * stepsDone) / stepCount) : 100,
    counts,
    canUndo: isOpen && createdAt > oldestUndoable(now),
  };
}

export async function listImports({ db, now }: Reader, firmId: string): Promise<ImportSummary[]> {
  const rows = await db
    .selectFrom('imports')
    .selectAll()
    .where('firmId', '=', firmId)
    .orderBy('sequence', 'desc')
    .limit(50)
    .execute();
  return rows.map((row) => toSummary(row, now));
}

async function problemsOf({ db, keys }: Reader, importId: string): Promise<ImportDetails['problems']> {
  const batches = await db
    .selectFrom('importBatches')
    .selectAll()
    .where((eb) => eb.and({ importId, isLoaded: 1 }))
    .execute();
  const rows = batches
    .flatMap(({ position, sealed }): ImportDetails['problems'] => openBatch(keys, importId, position, sealed))
    .sort((one, other) => one.line - other.line);
  return [true, false].flatMap((isFailed) =>
    rows.filter(({ outcome }) => (outcome === 'failed') === isFailed).slice(0, MAX_LISTED),
  );
}

export async function getImport(reader: Reader, firmId: string, importId: string): Promise<ImportDetails> {
  const row = await findImport(reader.db, firmId, importId);
  const kept = reader.db
    .selectFrom('importedRecords')
    .innerJoin('entities', 'entities.id', 'importedRecords.subjectId')
    .select(['id', 'name'])
    .distinct()
    .where((eb) => eb.and({ importId, isKept: 1 }))
    .orderBy('name');
  return {
    ...toSummary(row, reader.now),
    problems: row.state === 'loaded' || row.state === 'stopped' ? await problemsOf(reader, importId) : [],
    kept: row.state === 'undone' ? await kept.execute() : [],
  };
}

/** Once an import can no longer be undone, nothing of it is kept but its rows in the audit log. */
export function forgetOldImports(deps: Dependencies): Promise<void> {
  return transact(deps, null, async ({ db, now }) => {
    const old = db
      .selectFrom('imports')
      .select('id')
      .where('createdAt', '<=', oldestUndoable(now))
      .where('state', 'not in', ['loading', 'undoing']);
    await db.deleteFrom('importBatches').where('importId', 'in', old).execute();
    await db.deleteFrom('importedRecords').where('importId', 'in', old).execute();
    await db.deleteFrom('imports').where('id', 'in', old).execute();
  });
}
