import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type CalendarDate, counted } from '@portal/domain';
import { type Clock, todayAt } from '../../core/clock';
import { openDependencies } from '../../core/dependencies';
import { ApiError, CommandError, messageOf } from '../../core/errors';
import type { Output } from '../../core/log';
import { type Env, readSettings } from '../../core/settings';
import { transact } from '../../core/transaction';
import { findOrStartFirm } from '../portal';
import type { StaffChoices } from './load/plan';
import { previewRows } from './load/preview';
import type { Report } from './load/report';
import { loadAtOnce } from './load-at-once';
import { type ClientList, readClientList } from './read/client-list';
import { KNOWN_HEADING_KEYS, mappingProblem, suggestMapping } from './read/columns';
import { checkFileSize, SheetReader } from './sheet/sheet-reader';
import { accountantsNotice, summarise } from './summary';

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

const PROGRESS_EVERY_ROWS = 2000;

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
    let lastShownCount = 0;
    return await loadAtOnce(deps, list.rows, {
      firmId: firm.id,
      fileName: basename(file),
      choices,
      isShared: kind === 'existing' || Boolean(settings.databaseUrl),
      onProgress(doneCount) {
        if (doneCount < lastShownCount + PROGRESS_EVERY_ROWS) return;
        lastShownCount = doneCount;
        stderr.write(`${doneCount.toLocaleString('en-GB')} of ${counted(list.rows.length, 'row')}…
`);
      },
    });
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
