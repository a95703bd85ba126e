import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type Clock, todayAt } from '../../core/clock';
import { openDependencies } from '../../core/dependencies';
import { CommandError, messageOf } from '../../core/errors';
import type { Output } from '../../core/log';
import { type Env, readSettings } from '../../core/settings';
import { transact } from '../../core/transaction';
import { findOrStartFirm } from '../portal';
import { type Extract, readExtract } from './extract';
import { loadExtract } from './load-extract';
import { previewExtract, type Report } from './report';
import { counted, summarise } from './summary';
import { checkFileSize } from './table';

export interface ImportOptions {
  data: string;
  dryRun?: boolean;
  json?: boolean;
}

interface Surroundings {
  clock: Clock;
  env: Env;
  stdout: Output;
  stderr: Output;
}

const PROGRESS_EVERY_ROWS = 2000;

async function readBytes(file: string): Promise<Buffer> {
  const refuse = (error: NodeJS.ErrnoException): never => {
    const causes: Record<string, string> = { ENOENT: 'there is no such file', EISDIR: 'it is a folder' };
    throw new CommandError(`Could not read ${file}: ${causes[error.code ?? ''] ?? messageOf(error)}.`);
  };
  checkFileSize((await stat(file).catch(refuse)).size);
  return readFile(file).catch(refuse);
}

async function save(extract: Extract, data: string, { clock, env, stderr }: Surroundings): Promise<Report> {
  const settings = readSettings({ data }, env);
  const kind =
    !settings.databaseUrl && existsSync(join(settings.dataDir, 'portal.db')) ? 'existing' : 'practice';
  const deps = await openDependencies(settings, { kind, clock, stderr });
  try {
    const firm = await transact(deps, null, findOrStartFirm);
    let lastShownCount = 0;
    const report = await loadExtract(deps, firm.id, extract, (loadedCount) => {
      if (loadedCount < lastShownCount + PROGRESS_EVERY_ROWS) return;
      lastShownCount = loadedCount;
      stderr.write(`${loadedCount.toLocaleString('en-GB')} of ${counted(extract.rows.length, 'row')}…\n`);
    });
    if (firm.name) return report;
    const next = `The firm in ${settings.dataDir} is not set up yet. Run “portal serve” with that folder, and follow its link.`;
    return { ...report, notices: [...report.notices, next] };
  } finally {
    await deps.db.destroy();
  }
}

/** The whole of `portal import`. The file is read to its end before anything is opened or written. */
export async function importFile(file: string, options: ImportOptions, context: Surroundings): Promise<void> {
  const today = todayAt(context.clock.now());
  const extract = readExtract(await readBytes(file), today);
  const isDryRun = options.dryRun === true;
  const report = isDryRun ? previewExtract(extract, today) : await save(extract, options.data, context);
  context.stdout.write(options.json ? `${JSON.stringify(report)}\n` : summarise(report, isDryRun));

  const failedCount = report.rows.filter((row) => row.outcome === 'failed').length;
  if (failedCount > 0) {
    throw new CommandError(
      `${counted(failedCount, 'row')} could not be loaded. Correct the file and import it again.`,
    );
  }
}
