import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { whileNoServerRuns } from '../../../cluster/alone';
import { nameStamp, PRIVATE_FOLDER, syncFolder } from '../../../core/durable-files';
import { asCommandError, CommandError } from '../../../core/errors';
import { createLog } from '../../../core/log';
import { loadMasterKey, type MasterKey, readMasterKey } from '../../../core/master-key';
import type { Settings } from '../../../core/settings';
import { connectStore, databaseKeyFile, restoreMarkFile } from '../../../core/store';
import { createSchema, dropSchema, swapSchemas, urlForSchema } from '../../../db/postgres-schemas';
import type { Database } from '../../../db/schema';
import { openStorage } from '../../../ports/open-storage';
import { type CheckedArchive, checkArchive } from './check-archive';
import { ASIDE_PREFIX, moveOthersAside, putFiles } from './restore-files';
import { installKey, keyToRestoreUnder } from './restore-key';
import { type RestoreContext, stageDatabase } from './stage-database';

/** The folder, and on PostgreSQL the schema, in which the restored data is built. */
const STAGING = 'restoring';
/** What the portal keeps in the data folder. Anything else there is left alone. */
const DATA_NAMES = /^(portal\.db.*|files|test-gateway)$/;

export interface Restored {
  archive: CheckedArchive;
  /** Where what was there before has gone, in words. */
  setAside: string[];
  /** Whether the data is now under a key other than the archive's. */
  isUnderAnotherKey: boolean;
}

/** The folder itself stays put, since it is often a mount. Resolves to how many things were moved. */
async function moveData(from: string, to: string): Promise<number> {
  const names = (await readdir(from)).filter((name) => DATA_NAMES.test(name));
  if (names.length === 0) return 0;
  await mkdir(to, PRIVATE_FOLDER);
  for (const name of names) await rename(join(from, name), join(to, name));
  for (const folder of [to, from]) await syncFolder(folder);
  return names.length;
}

async function asideName(dataDir: string, postgres: Database | null, now: Date): Promise<string> {
  const schemas = (await postgres?.introspection.getSchemas()) ?? [];
  const taken = new Set([...(await readdir(dataDir)), ...schemas.map(({ name }) => name)]);
  const first = ASIDE_PREFIX + nameStamp(now);
  let name = first;
  for (let number = 2; taken.has(name); number += 1) name = `${first}-${number}`;
  return name;
}

/** Builds everything beside the data in use, which changes only in the last, short step. */
async function replaceData(
  archive: CheckedArchive,
  settings: Settings,
  master: MasterKey,
  context: RestoreContext,
): Promise<string[]> {
  const { dataDir, databaseUrl, s3 } = settings;
  const staged: Settings = {
    ...settings,
    dataDir: join(dataDir, STAGING),
    databaseUrl: databaseUrl && urlForSchema(databaseUrl, STAGING),
    masterKey: master.text,
  };
  const log = createLog(context.stderr, context.clock);
  const postgres = databaseUrl ? await connectStore(settings, 'existing', log) : null;
  async function clearStaging(): Promise<void> {
    await rm(staged.dataDir, { recursive: true, force: true });
    if (postgres) await dropSchema(postgres, STAGING);
  }

  try {
    await clearStaging();
    if (postgres) await createSchema(postgres, STAGING);
    await stageDatabase(archive, staged, context);
    const aside = await asideName(dataDir, postgres, context.clock.now());
    const storage = await openStorage(staged);
    const replacedCount = await putFiles(archive, storage, aside);
    await installKey(settings, master, context.clock.now());

    const setAside: string[] = [];
    await writeFile(restoreMarkFile(settings), '', { flush: true });
    await syncFolder(dataDir);
    if (await moveData(dataDir, join(dataDir, aside))) setAside.push(`the folder ${join(dataDir, aside)}`);
    if (postgres && (await swapSchemas(postgres, STAGING, aside))) setAside.push(`the schema "${aside}"`);
    await moveData(staged.dataDir, dataDir);
    // With no database replaced, the bucket's other files may be those of a portal that runs elsewhere.
    const movedCount = s3 && setAside.length > 0 ? await moveOthersAside(archive, storage, aside) : 0;
    if (replacedCount + movedCount > 0) setAside.push(`${aside}/ in the bucket`);
    await rm(restoreMarkFile(settings));
    await syncFolder(dataDir);
    return setAside;
  } finally {
    await clearStaging().finally(() => postgres?.destroy());
  }
}

/** With DATABASE_URL merely forgotten, a restore would take the files from under servers that it cannot see. */
function refuseSharedFolder(settings: Settings): void {
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl || existsSync(databaseKeyFile(settings)) || !existsSync(join(dataDir, 'volume-id'))) return;
  throw new CommandError(
    `${dataDir} belongs to a portal on PostgreSQL. Set DATABASE_URL, or to move to SQLite, choose a new folder with --data.`,
  );
}

export async function restoreBackup(
  file: string,
  settings: Settings,
  archiveKeyFile: string | undefined,
  context: RestoreContext,
): Promise<Restored> {
  const archiveKey = archiveKeyFile ? readMasterKey(archiveKeyFile) : loadMasterKey(settings, true);
  refuseSharedFolder(settings);
  const archive = await checkArchive(file, archiveKey);
  try {
    await mkdir(settings.dataDir, PRIVATE_FOLDER);
    return await whileNoServerRuns(settings, async () => {
      const master = await keyToRestoreUnder(settings, archiveKey, createLog(context.stderr, context.clock));
      const setAside = await replaceData(archive, settings, master, context);
      return { archive, setAside, isUnderAnotherKey: master.text !== archiveKey.text };
    });
  } catch (error) {
    throw asCommandError(error, 'The restore failed');
  }
}
