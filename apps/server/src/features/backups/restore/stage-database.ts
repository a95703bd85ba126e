import type { Clock } from '../../../core/clock';
import { openDependencies } from '../../../core/dependencies';
import { rewrapKeys } from '../../../core/keys';
import { createLog, type Output } from '../../../core/log';
import { loadMasterKey } from '../../../core/master-key';
import type { Settings } from '../../../core/settings';
import { connectStore, engineOf } from '../../../core/store';
import { transact } from '../../../core/transaction';
import { loadTables } from '../../../db/load-tables';
import { MIGRATIONS, migrate } from '../../../db/migrate';
import { readArchive } from '../archive';
import { rowsIn } from '../row-entries';
import { describeLostFiles } from '../run-backup';
import { auditInstallation, endRun } from '../runs';
import type { CheckedArchive } from './check-archive';

export interface RestoreContext {
  clock: Clock;
  stderr: Output;
}

/** Builds the tables of the archive's own release, fills them, and then migrates them as any old data is. */
export async function stageDatabase(
  archive: CheckedArchive,
  staged: Settings,
  context: RestoreContext,
): Promise<void> {
  const engine = engineOf(staged);
  const master = loadMasterKey(staged, true);
  const db = await connectStore(staged, 'practice', createLog(context.stderr, context.clock));
  try {
    const migrations = Object.entries(MIGRATIONS).filter(([name]) => archive.migrations.includes(name));
    await migrate(db, engine, Object.fromEntries(migrations));
    await loadTables(db, engine, rowsIn(readArchive(archive.file, archive.master)));
    await rewrapKeys(db, (purpose, wrapped) => master.wrap(purpose, archive.master.unwrap(purpose, wrapped)));
  } finally {
    await db.destroy();
  }

  const deps = await openDependencies(staged, { kind: 'existing', ...context });
  await transact(deps, null, async (tx) => {
    // The snapshot caught its own run, and perhaps others, under way.
    const problem = archive.lostFiles.length > 0 ? describeLostFiles(archive.lostFiles) : null;
    await endRun(tx, archive.runId, { outcome: problem ? 'incomplete' : 'done', sizeBytes: null, problem });
    await tx.db.deleteFrom('backupRuns').where('outcome', '=', 'running').execute();
    await tx.db.deleteFrom('fileHolds').execute();
    await auditInstallation(tx, 'backup.restored');
  }).finally(() => deps.db.destroy());
}
