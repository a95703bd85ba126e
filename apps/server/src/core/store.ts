import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { migrate, NewerDataError } from '../db/migrate';
import type { Database, Engine } from '../db/schema';
import { KEY_BYTES } from './cipher';
import { PRIVATE_FOLDER } from './durable-files';
import { asCommandError, CommandError } from './errors';
import { type Keys, loadKeys } from './keys';
import type { Log } from './log';
import { loadMasterKey, writeSecretFile } from './master-key';
import type { Settings } from './settings';

/** A `practice` or `demo` is made if missing, and refuses the other's data. `existing` takes either. */
export type StoreKind = 'practice' | 'demo' | 'existing';

export interface Store {
  db: Database;
  keys: Keys;
  isDemo: boolean;
}

function noDataError(place: string): CommandError {
  return new CommandError(`There is no portal in ${place}. Run “portal serve” and set up the firm first.`);
}

export function engineOf({ databaseUrl }: Settings): Engine {
  return databaseUrl ? 'postgres' : 'sqlite';
}

/** The other data keys live in the database. SQLite's own cannot, so it sits beside it, wrapped. */
export function databaseKeyFile({ dataDir }: Settings): string {
  return join(dataDir, 'portal.db.wrapped-key');
}

/** It exists while a restore swaps the old data for the new, when the folder holds some of each. */
export function restoreMarkFile({ dataDir }: Settings): string {
  return join(dataDir, 'restore-unfinished');
}

async function connectSqlite(settings: Settings, kind: StoreKind): Promise<Database> {
  const file = join(settings.dataDir, 'portal.db');
  const keyFile = databaseKeyFile(settings);
  if (!existsSync(keyFile)) {
    if (existsSync(file)) throw new CommandError(`${keyFile} is missing. Restore it from a backup.`);
    if (kind === 'existing') throw noDataError(settings.dataDir);
    mkdirSync(settings.dataDir, PRIVATE_FOLDER);
    writeSecretFile(keyFile, loadMasterKey(settings, false).wrap('database', randomBytes(KEY_BYTES)));
  }
  const key = loadMasterKey(settings, true).unwrap('database', readFileSync(keyFile, 'utf8').trim());
  const { openSqlite } = await import('../db/sqlite');
  return openSqlite(file, key);
}

async function connectPostgres(settings: Settings, url: string, log: Log): Promise<Database> {
  const { openPostgres } = await import('../db/postgres');
  const db = await openPostgres(url, (error) => log.warn(`A database connection dropped: ${error.message}`));
  mkdirSync(settings.dataDir, PRIVATE_FOLDER);
  return db;
}

/** Connects, and neither migrates nor writes to a database that exists. */
export function connectStore(settings: Settings, kind: StoreKind, log: Log): Promise<Database> {
  const { databaseUrl } = settings;
  return databaseUrl ? connectPostgres(settings, databaseUrl, log) : connectSqlite(settings, kind);
}

async function readDemoMark(db: Database, kind: StoreKind, place: string): Promise<boolean> {
  if (kind !== 'existing') {
    await db
      .insertInto('installation')
      .values({ id: 1, isDemo: kind === 'demo' ? 1 : 0, outsideWrites: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const mark = await db.selectFrom('installation').select('isDemo').executeTakeFirst();
  if (!mark) throw noDataError(place);
  if (kind === 'practice' && mark.isDemo) {
    throw new CommandError(`${place} holds a demo. Run “portal demo”, or choose another folder with --data.`);
  }
  if (kind === 'demo' && !mark.isDemo) {
    throw new CommandError(`${place} holds a real practice. Give the demo another folder with --data.`);
  }
  return mark.isDemo === 1;
}

/** Opens the database, brings it up to date and unlocks its keys. */
export async function openStore(settings: Settings, kind: StoreKind, log: Log): Promise<Store> {
  const { databaseUrl } = settings;
  const place = databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir;
  if (existsSync(restoreMarkFile(settings))) {
    throw new CommandError(
      `A restore into ${settings.dataDir} has not finished. Run “portal restore” again.`,
    );
  }
  let db: Database | undefined;
  try {
    db = await connectStore(settings, kind, log);
    await migrate(db, engineOf(settings));
    const isDemo = await readDemoMark(db, kind, place);
    const hasKeys = (await db.selectFrom('dataKeys').select('id').executeTakeFirst()) !== undefined;
    return { db, isDemo, keys: await loadKeys(db, loadMasterKey(settings, hasKeys)) };
  } catch (error) {
    await db?.destroy();
    if (error instanceof NewerDataError) {
      throw new CommandError(`A newer release of the portal has used ${place}. Upgrade to open it.`);
    }
    throw asCommandError(error, `Could not open ${place}`);
  }
}
