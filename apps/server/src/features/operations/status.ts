import { statfs } from 'node:fs/promises';
import type { SystemStatus } from '@portal/contract';
import { HOUR_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { mailJob } from '../../core/mail';
import { MissingFileError } from '../../ports/storage';
import { backupStatus } from '../backups';

const LOW_DISK_BYTES = 1024 ** 3;
/** One failure is usually put right by the retry five seconds later. */
const FAILURES_TO_REPORT = 2;

/** Asks for a file that is never there, which a working store says at once. */
export async function canReachFiles({ files }: Dependencies): Promise<boolean> {
  try {
    for await (const _ of files.storage.read('readiness')) break;
    return true;
  } catch (error) {
    return error instanceof MissingFileError;
  }
}

async function queues({ db }: Dependencies): Promise<Record<'mail' | 'jobs', SystemStatus['jobs']>> {
  const jobs = db
    .selectFrom('jobs')
    .select(({ fn }) => [
      fn.countAll<number>().as('waitingCount'),
      fn.countAll<number>().filterWhere('attempts', '>=', FAILURES_TO_REPORT).as('retryingCount'),
    ]);
  const letters = await jobs.where('kind', '=', mailJob.kind).executeTakeFirstOrThrow();
  const news = await db
    .selectFrom('messages')
    .select(({ fn }) => [
      fn.countAll<number>().as('waitingCount'),
      fn.countAll<number>().filterWhere('attempts', '>=', FAILURES_TO_REPORT).as('retryingCount'),
    ])
    .where('channel', '=', 'email')
    .where('runAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return {
    mail: {
      waitingCount: letters.waitingCount + news.waitingCount,
      retryingCount: letters.retryingCount + news.retryingCount,
    },
    jobs: await jobs.where('kind', '!=', mailJob.kind).executeTakeFirstOrThrow(),
  };
}

function isBackupLate({ schedule, lastSuccess, lastFailure }: SystemStatus['backups'], now: Date): boolean {
  if (lastFailure) return true;
  if (!schedule || !lastSuccess) return false;
  return now.getTime() - Date.parse(lastSuccess.at) > 2 * schedule.everyHours * HOUR_MS;
}

export async function systemStatus(deps: Dependencies): Promise<SystemStatus> {
  const { settings } = deps;
  const { bavail, blocks, bsize } = await statfs(settings.dataDir);
  const disk = { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
  const { mail, jobs } = await queues(deps);
  const backups = await backupStatus(deps);
  const isReachable = await canReachFiles(deps);
  const troubles = {
    disk: disk.freeBytes < LOW_DISK_BYTES,
    files: !isReachable,
    mail: deps.mailer !== null && mail.retryingCount > 0,
    jobs: jobs.retryingCount > 0,
    backups: isBackupLate(backups, deps.clock.now()),
  };
  return {
    database: settings.databaseUrl ? 'postgres' : 'sqlite',
    files: { kind: settings.s3 ? 's3' : 'disk', isReachable },
    disk,
    mail: { ...mail, isSet: deps.mailer !== null, from: settings.mail?.from ?? null },
    jobs,
    backups,
    relayUrls: settings.turn?.urls ?? [],
    troubles: (Object.keys(troubles) as SystemStatus['troubles']).filter((part) => troubles[part]),
  };
}
