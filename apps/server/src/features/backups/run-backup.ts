import { existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { counted } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { PRIVATE_FOLDER, syncFolder } from '../../core/durable-files';
import { asCommandError, CommandError } from '../../core/errors';
import { keepHolding } from '../../core/file-holds';
import { outsideData } from '../../core/settings';
import { transact } from '../../core/transaction';
import { auditInstallation, endRun, startRun } from './runs';
import { type WrittenBackup, writeBackup } from './write-backup';

interface RunOptions {
  file: string;
  /** Where it goes instead if some files could not be copied. */
  incompleteFile?: string;
  signal?: AbortSignal;
}

export function describeLostFiles(lostFiles: string[]): string {
  return `The backup lacks ${counted(lostFiles.length, 'stored file')}, found missing or damaged when it was made.`;
}

/** The archive takes its name only once it is whole and on the disk. */
async function writeAndName(deps: Dependencies, runId: string, options: RunOptions): Promise<WrittenBackup> {
  const { file, incompleteFile = file, signal } = options;
  const partial = `${file}.${runId.slice(0, 8)}.partial`;
  await mkdir(dirname(file), PRIVATE_FOLDER);
  try {
    const written = await writeBackup(deps, runId, partial, signal);
    await rename(partial, written.lostFiles.length > 0 ? incompleteFile : file);
    await syncFolder(dirname(file));
    return written;
  } finally {
    await rm(partial, { force: true });
  }
}

/** Carries out a run that has been started, and records how it ended. */
export function runBackup(deps: Dependencies, runId: string, options: RunOptions): Promise<WrittenBackup> {
  return keepHolding(deps, runId, async () => {
    const written = await writeAndName(deps, runId, options).catch(async (error: unknown) => {
      const failure = asCommandError(error, 'The backup failed');
      await transact(deps, null, async (tx) => {
        // Being told to stop is no failure, and the next start tries again at once.
        if (options.signal?.aborted) await tx.db.deleteFrom('backupRuns').where('id', '=', runId).execute();
        else await endRun(tx, runId, { outcome: 'failed', sizeBytes: null, problem: failure.message });
      });
      throw failure;
    });
    const problem = written.lostFiles.length > 0 ? describeLostFiles(written.lostFiles) : null;
    await transact(deps, null, async (tx) => {
      await endRun(tx, runId, {
        outcome: problem ? 'incomplete' : 'done',
        sizeBytes: written.sizeBytes,
        problem,
      });
      await auditInstallation(tx, 'backup.made');
    });
    return written;
  });
}

export async function backUpTo(deps: Dependencies, path: string): Promise<WrittenBackup> {
  const file = outsideData(deps.settings.dataDir, 'A backup', path);
  if (path.endsWith('/') || statSync(file, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CommandError(`${path} is a folder. Name a file in it, such as ${join(path, 'monday.backup')}.`);
  }
  if (existsSync(file)) throw new CommandError(`${file} already exists. Give the backup a new name.`);
  return runBackup(deps, await transact(deps, null, (tx) => startRun(tx, false)), { file });
}
