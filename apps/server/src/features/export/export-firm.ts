import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { safeName } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { PRIVATE_FOLDER } from '../../core/durable-files';
import { CommandError, messageOf } from '../../core/errors';
import { holdFiles, keepHolding } from '../../core/file-holds';
import { readSnapshot } from '../../core/read-snapshot';
import { outsideData } from '../../core/settings';
import { transact } from '../../core/transaction';
import type { Snapshot } from '../../db/snapshot';
import { StorageUnavailableError } from '../../ports/storage';
import { auditInstallation } from '../backups';
import { uniqueNamer } from '../documents/zip';
import { letterFeature } from '../letters/feature';
import { type ClientFile, filesOfClient } from './client-files';
import { SHEETS } from './sheets';
import { type Lookups, writeSheet } from './write-sheet';

export interface Exported {
  clientCount: number;
  fileCount: number;
  sheetCount: number;
  /** A line for each file that could not be read. */
  problems: string[];
}

type OnProgress = (clientsDone: number, clientCount: number) => void;

const UNFINISHED = 'UNFINISHED.txt';

/** Resolves to why the file could not be read, or to null. A fault in writing it ends the export. */
async function save(file: ClientFile, path: string): Promise<string | null> {
  const content = await file.open().catch((error: unknown) => {
    if (error instanceof StorageUnavailableError) throw error;
    return messageOf(error);
  });
  if (typeof content === 'string') return content;
  await mkdir(dirname(path), PRIVATE_FOLDER);
  await writeFile(path, content, { flag: 'wx', mode: 0o600 });
  return null;
}

async function writeClientFolders(
  deps: Dependencies,
  { db }: Snapshot,
  { folder, paths, onProgress }: { folder: string; paths: Lookups['paths']; onProgress: OnProgress },
): Promise<Omit<Exported, 'sheetCount'>> {
  const entities = await db
    .selectFrom('entities')
    .select(['id', 'name'])
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const withLetters = new Set(
    (await db.selectFrom('letters').select('entityId').distinct().execute()).map((row) => row.entityId),
  );
  const tally = { clientCount: entities.length, fileCount: 0, problems: [] as string[] };
  const uniqueFolder = uniqueNamer();
  // It seals any signed copy that is still waiting, so it works on the live database.
  const letters = letterFeature(deps);
  try {
    for (const [index, { id, name }] of entities.entries()) {
      // Names are numbered before their ending, so a folder borrows one.
      const own = `Clients/${uniqueFolder(`${safeName(name)}.d`).slice(0, -2)}`;
      const unique = uniqueNamer();
      const signedCopies = withLetters.has(id) ? await letters.signedCopiesOf(id) : [];
      for await (const file of filesOfClient({ ...deps, db }, id, signedCopies)) {
        const path = `${own}/${unique(file.path)}`;
        const problem = await save(file, join(folder, path));
        if (problem) {
          tally.problems.push(`${path}: ${problem}`);
          continue;
        }
        tally.fileCount += 1;
        paths.set(id, own);
        if (file.id) paths.set(file.id, path);
      }
      onProgress(index + 1, entities.length);
    }
  } finally {
    await letters.close?.();
  }
  return tally;
}

async function writeAll(
  deps: Dependencies,
  snapshot: Snapshot,
  folder: string,
  onProgress: OnProgress,
): Promise<Exported> {
  const paths: Lookups['paths'] = new Map();
  const tally = await writeClientFolders(deps, snapshot, { folder, paths, onProgress });
  const names: Lookups['names'] = new Map();
  for (const table of ['users', 'entities'] as const) {
    for (const { id, name } of await snapshot.db.selectFrom(table).select(['id', 'name']).execute())
      names.set(id, name);
  }
  let sheetCount = 0;
  for (const sheet of SHEETS) {
    const file = join(folder, `${sheet.name}.csv`);
    if (await writeSheet(snapshot, sheet, { keys: deps.keys, names, paths }, file)) sheetCount += 1;
  }
  const logo = await snapshot.db
    .selectFrom('firmDetails')
    .innerJoin('firmLogos', 'firmLogos.id', 'firmDetails.logoId')
    .select(['id', 'sealedPng'])
    .executeTakeFirst();
  if (logo) await writeFile(join(folder, 'Logo.png'), deps.keys.unseal(logo.id, logo.sealedPng), 'base64');
  return { ...tally, sheetCount };
}

/** Writes every record and file, unencrypted, as they stood at one moment. Safe beside a server. */
export async function exportFirm(
  deps: Dependencies,
  path: string,
  onProgress: OnProgress,
): Promise<Exported> {
  const folder = outsideData(deps.settings.dataDir, 'An export', path);
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new CommandError(`${folder} is not empty. Name a new folder for the export.`);
  }
  await mkdir(folder, PRIVATE_FOLDER);
  await writeFile(
    join(folder, UNFINISHED),
    'This export did not finish. Delete the folder, and export again.\n',
  );
  const holdId = randomUUID();
  await transact(deps, null, async (tx) => {
    await holdFiles(tx, holdId);
    await auditInstallation(tx, 'firm.exported');
  });
  const exported = await keepHolding(deps, holdId, () =>
    readSnapshot(deps, (snapshot) => writeAll(deps, snapshot, folder, onProgress)),
  );
  await rm(join(folder, UNFINISHED));
  return exported;
}
