import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import type { CalendarDate } from '@portal/domain';
import { type Clock, todayAt } from '../../core/clock';
import { type Dependencies, openDependencies } from '../../core/dependencies';
import { ApiError, CommandError, messageOf } from '../../core/errors';
import type { Output } from '../../core/log';
import { type Env, readSettings } from '../../core/settings';
import { type Tx, transact } from '../../core/transaction';
import { findOrStartFirm } from '../portal';
import { addImport, findImport, hasChanges, type Import, recordLoaded, updateImport } from './imports';
import { inBatches, type LoadedPlan, loadBatch } from './load/load-batch';
import type { StaffChoices } from './load/plan';
import { previewRows } from './load/preview';
import { Report } from './load/report';
import { type ClientList, readClientList } from './read/client-list';
import { KNOWN_HEADING_KEYS, mappingProblem, suggestMapping } from './read/columns';
import { checkFileSize, SheetReader } from './sheet/sheet-reader';
import { accountantsNotice, counted, summarise } from './summary';

export interface ImportOptions {
  data: string;
  dryRun?: boolean;
  json?: boolean;
  addStaff?: boolean;
}

interface Surroundings {
  clock: Clock;
  env: Env;
  stdout: Output;
  stderr: Output;
}

const PROGRESS_EVERY_BATCHES = 40;

/**
 * A server that wants SQLite's write lock asks every 25 ms or less at first, and only every 100 ms
 * after a while. Work that is this short, with this pause after it, always lets it in early.
 */
const WORK_MS = 50;
const PAUSE_MS = 25;

function refuseFile(file: string, error: NodeJS.ErrnoException): never {
  const causes: Record<string, string> = { ENOENT: 'there is no such file', EISDIR: 'it is a folder' };
  throw new CommandError(`Could not read ${file}: ${causes[error.code ?? ''] ?? messageOf(error)}.`);
}

async function readList(file: string, today: CalendarDate): Promise<ClientList> {
  const reader = new SheetReader(KNOWN_HEADING_KEYS);
  try {
    checkFileSize((await stat(file).catch((error) => refuseFile(file, error))).size);
    const sheet = await reader.read(await readFile(file).catch((error) => refuseFile(file, error)));
    const mapping = suggestMapping(sheet);
    const problem = mappingProblem(sheet, mapping);
    if (problem) throw new CommandError(problem);
    const list = await readClientList(sheet, mapping, today);
    const unread = sheet.headings
      .filter((heading, at) => heading && !mapping[at])
      .map((heading) => heading.slice(0, 40));
    const isRegister = list.rows.some(({ client }) => client?.isFromRegister);
    if (unread.length > 0 && !isRegister)
      list.notices.push(`These columns were not read: ${unread.join(', ')}.`);
    return list;
  } catch (error) {
    throw error instanceof ApiError ? new CommandError(error.message) : error;
  } finally {
    await reader.close();
  }
}

async function addToReport({ db }: Tx, report: Report, plans: LoadedPlan[]): Promise<void> {
  const open = await db
    .selectFrom('obligations')
    .select(['entityId', 'rule', 'type', 'dueDate'])
    .where(
      'entityId',
      'in',
      plans.map(({ entityId }) => entityId ?? ''),
    )
    .where('doneOn', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  report.add(plans, (plan) => open.filter(({ entityId }) => entityId === plan.entityId));
}

/** It stands as stopped until its last batch, since nothing will carry it on if the command is cut short. */
async function load(
  deps: Dependencies,
  target: Import,
  list: ClientList,
  choices: StaffChoices,
  stderr: Output,
): Promise<Report> {
  const report = new Report();
  const { id, firmId } = target;
  let pauseAtMs = performance.now() + WORK_MS;
  for (const [position, batch] of inBatches(list.rows).entries()) {
    await transact(deps, null, async (tx) => {
      const current = await findImport(tx.db, firmId, id);
      if (current.state !== 'stopped')
        throw new CommandError('This import is being undone in the app, so it has stopped.');
      const plans = await loadBatch(tx, current, batch, choices);
      await recordLoaded(tx, current, position, plans);
      await addToReport(tx, report, plans);
      const doneCount = current.stepsDone + batch.length;
      if (doneCount === list.rows.length) await finish(tx, id, report);
      else if ((position + 1) % PROGRESS_EVERY_BATCHES === 0) {
        stderr.write(`${doneCount.toLocaleString('en-GB')} of ${counted(list.rows.length, 'row')}…\n`);
      }
    });
    if (performance.now() < pauseAtMs) continue;
    await pause(PAUSE_MS);
    pauseAtMs = performance.now() + WORK_MS;
  }
  return report;
}

/** A run that changed nothing leaves no trace. */
async function finish(tx: Tx, importId: string, { counts }: Report): Promise<void> {
  if (hasChanges(counts)) return updateImport(tx, importId, { state: 'loaded' });
  await tx.db.deleteFrom('importBatches').where('importId', '=', importId).execute();
  await tx.db.deleteFrom('imports').where('id', '=', importId).execute();
}

async function save(
  list: ClientList,
  file: string,
  data: string,
  choices: StaffChoices,
  context: Surroundings,
): Promise<Report> {
  const { clock, env, stderr } = context;
  const settings = readSettings({ data }, env);
  const kind =
    !settings.databaseUrl && existsSync(join(settings.dataDir, 'portal.db')) ? 'existing' : 'practice';
  const deps = await openDependencies(settings, { kind, clock, stderr });
  try {
    const firm = await transact(deps, null, findOrStartFirm);
    if (!firm.name) {
      list.notices.push(
        `The firm in ${settings.dataDir} is not set up yet. Run “portal serve” with that folder, and follow its link.`,
      );
    }
    const target = await transact(deps, null, (tx) =>
      addImport(tx, {
        id: randomUUID(),
        firmId: firm.id,
        fileName: basename(file),
        state: 'stopped',
        stepCount: list.rows.length,
      }),
    );
    return await load(deps, target, list, choices, stderr);
  } finally {
    await deps.db.destroy();
  }
}

/** The whole of `portal import`. The file is read to its end before anything is opened or written. */
export async function importFile(file: string, options: ImportOptions, context: Surroundings): Promise<void> {
  const today = todayAt(context.clock.now());
  const list = await readList(file, today);
  const choices: StaffChoices = options.addStaff ? { addStaff: 'yes' } : {};
  const isDryRun = options.dryRun === true;
  const report = isDryRun
    ? await previewRows(list.rows, choices, today, async () => ({ people: new Map(), entities: [] }))
    : await save(list, file, options.data, choices, context);

  const rows = report.rows.map((row) =>
    isDryRun && row.outcome === 'added' ? { ...row, outcome: 'checked' as const } : row,
  );
  const notices = [...list.notices, ...accountantsNotice(report.unknownAccountants)];
  context.stdout.write(
    options.json
      ? `${JSON.stringify({ notices, rows })}\n`
      : summarise({ notices, rows }, report.counts, isDryRun),
  );
  if (report.counts.failed > 0) {
    throw new CommandError(
      `${counted(report.counts.failed, 'row')} could not be loaded. Correct the file and import it again.`,
    );
  }
}
