import { randomUUID } from 'node:crypto';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { holdFiles } from '../../core/file-holds';
import { findFirm } from '../../core/firm';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';

type Run = Row<'backupRuns'>;
export type RunEnd = Pick<Run, 'outcome' | 'sizeBytes' | 'problem'>;

const RUNS_KEPT = 100;

export interface BackupStatus {
  /** Null when no backups are scheduled. */
  schedule: { everyHours: number; keep: number } | null;
  isRunning: boolean;
  /** `at` is the moment whose data it holds. One that was restored from has no size. */
  lastSuccess: { at: string; sizeBytes: number | null } | null;
  /** Null once a later backup has succeeded. */
  lastFailure: { at: string; problem: string } | null;
}

/** Also holds the files, under the id that it resolves to. */
export async function startRun(tx: Tx, isScheduled: boolean): Promise<string> {
  const id = randomUUID();
  const last = await tx.db
    .selectFrom('backupRuns')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .executeTakeFirst();
  const sequence = (last?.sequence ?? 0) + 1;
  await tx.db
    .insertInto('backupRuns')
    .values({
      id,
      sequence,
      isScheduled: isScheduled ? 1 : 0,
      outcome: 'running',
      startedAt: tx.now.toISOString(),
    })
    .execute();
  await holdFiles(tx, id);
  return id;
}

export async function auditInstallation(tx: Tx, action: `${string}.${string}`): Promise<void> {
  const firmId = (await findFirm(tx.db))?.id;
  await audit(tx, { action, firmId: firmId ?? null, subjectId: firmId });
  if (firmId) tx.notices.push({ event: { topic: 'operations' }, staffOf: firmId });
}

export async function endRun(tx: Tx, id: string, end: RunEnd): Promise<void> {
  const run = await tx.db
    .updateTable('backupRuns')
    .set(end)
    .where('id', '=', id)
    .returning('sequence')
    .executeTakeFirst();
  // Only a success clears out old runs, so that no number of failures hides the last one.
  if (!run || end.outcome !== 'done') return;
  await tx.db
    .deleteFrom('backupRuns')
    .where('sequence', '<=', run.sequence - RUNS_KEPT)
    .execute();
}

/** Newest first. A run whose hold has lapsed was killed, and counts as failed. */
export async function listRuns(db: Database, now: Date): Promise<Run[]> {
  const runs = await db
    .selectFrom('backupRuns')
    .leftJoin('fileHolds', 'fileHolds.id', 'backupRuns.id')
    .selectAll('backupRuns')
    .select('heldUntil')
    .orderBy('sequence', 'desc')
    .execute();
  return runs.map(({ heldUntil, ...run }) =>
    run.outcome === 'running' && (heldUntil ?? '') <= now.toISOString()
      ? { ...run, outcome: 'failed', problem: 'The backup was cut short before it finished.' }
      : run,
  );
}

/** Covers scheduled backups and those made by command, in any process. */
export async function backupStatus({
  db,
  clock,
  settings: { backups },
}: Dependencies): Promise<BackupStatus> {
  const runs = await listRuns(db, clock.now());
  const success = runs.find(({ outcome }) => outcome === 'done');
  const lastEnded = runs.find(({ outcome }) => outcome !== 'running');
  return {
    schedule: backups && { everyHours: backups.everyHours, keep: backups.keep },
    isRunning: runs.some(({ outcome }) => outcome === 'running'),
    lastSuccess: success ? { at: success.startedAt, sizeBytes: success.sizeBytes } : null,
    lastFailure: lastEnded?.problem ? { at: lastEnded.startedAt, problem: lastEnded.problem } : null,
  };
}
