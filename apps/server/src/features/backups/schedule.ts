import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { nameStamp } from '../../core/durable-files';
import { findFirm } from '../../core/firm';
import type { Settings } from '../../core/settings';
import { transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { describeLostFiles, runBackup } from './run-backup';
import { listRuns, startRun } from './runs';

type Schedule = NonNullable<Settings['backups']>;

/** Periods are counted from 02:00 UTC, so that a daily backup falls at night. */
const FIRST_HOUR = 2;
const RETRY_AFTER_MS = HOUR_MS;

async function isDue(db: Database, now: Date, { everyHours }: Schedule): Promise<boolean> {
  const last = (await listRuns(db, now)).find((run) => run.isScheduled);
  if (!last) return true;
  if (last.outcome === 'running') return false;
  const lastMs = Date.parse(last.startedAt);
  if (last.outcome === 'failed') return Math.abs(now.getTime() - lastMs) >= RETRY_AFTER_MS;
  const periodOf = (ms: number): number => Math.floor((ms / HOUR_MS - FIRST_HOUR) / everyHours);
  return periodOf(now.getTime()) !== periodOf(lastMs);
}

/** Deletes this schedule's files that end so, but for the newest few. Nothing else in the folder is touched. */
async function keepNewest(
  folder: string,
  prefix: string,
  ending: string,
  count: number,
  spared: string,
): Promise<void> {
  const pattern = new RegExp(`^${prefix}-[\\d-]{10}T\\d{6}Z${ending}$`);
  const names = (await readdir(folder)).filter((name) => pattern.test(name));
  // The one just made counts as the newest, even if the clock has been put back.
  const newestFirst = names
    .sort()
    .reverse()
    .sort((one, other) => +other.startsWith(spared) - +one.startsWith(spared));
  for (const name of newestFirst.slice(count)) await rm(join(folder, name), { force: true });
}

/** Of several processes, only the first to record its run goes on. */
export async function backUpIfDue(
  deps: Dependencies,
  schedule: Schedule,
  signal: AbortSignal,
): Promise<void> {
  const firm = await findFirm(deps.db);
  if (!firm || !(await isDue(deps.db, deps.clock.now(), schedule))) return;
  const runId = await transact(deps, null, async (tx) =>
    (await isDue(tx.db, tx.now, schedule)) ? startRun(tx, true) : null,
  );
  if (!runId) return;

  // With the firm in the name, a portal that was set up afresh never pushes out the backups of the one before.
  const prefix = `portal-${firm.id.slice(0, 8)}`;
  const name = `${prefix}-${nameStamp(deps.clock.now())}`;
  const { folder, keep } = schedule;
  const path = join(folder, name);
  // What a killed run left could be what fills the disk. If the folder is at fault, the backup says so.
  await keepNewest(folder, prefix, '\\.backup\\.\\w+\\.partial', 0, name).catch(() => {});
  const { lostFiles } = await runBackup(deps, runId, {
    file: `${path}.backup`,
    incompleteFile: `${path}-incomplete.backup`,
    signal,
  });
  if (lostFiles.length > 0) deps.log.warn(`${describeLostFiles(lostFiles)} Run “portal verify”.`);
  // Counted apart, so that incomplete backups never push out the last ones that hold the lost files.
  await keepNewest(folder, prefix, lostFiles.length > 0 ? '-incomplete\\.backup' : '\\.backup', keep, name);
}
