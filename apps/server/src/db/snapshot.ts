import { sql } from 'kysely';
import { giveWay } from '../core/slices';
import type { Database, Engine, Schema } from './schema';

export type AnyRow = Record<string, string | number | null>;

/** The database as it stood at one moment, whatever is written meanwhile. */
export interface Snapshot {
  db: Database;
  tableNames(): Promise<string[]>;
  /** Every row, in small batches, with a pause between them for other work. Read one table at a time. */
  rowsOf(table: string): AsyncIterable<AnyRow[]>;
}

const BATCH_ROWS = 250;

const BEGIN: Record<Engine, string> = {
  sqlite: 'begin deferred',
  postgres: 'begin isolation level repeatable read read only',
};

const TABLE_NAMES: Record<Engine, string> = {
  sqlite: "select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' order by name",
  postgres: 'select tablename as name from pg_tables where schemaname = current_schema() order by name',
};

export async function tableNames(db: Database, engine: Engine): Promise<string[]> {
  const { rows } = await sql.raw<{ name: string }>(TABLE_NAMES[engine]).execute(db);
  return rows.map(({ name }) => name);
}

async function* sqliteRows(db: Database, table: string): AsyncIterable<AnyRow[]> {
  let batch: AnyRow[] = [];
  for await (const row of db
    .selectFrom(table as keyof Schema)
    .selectAll()
    .stream()) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
    await giveWay();
  }
  if (batch.length > 0) yield batch;
}

async function* postgresRows(db: Database, table: string): AsyncIterable<AnyRow[]> {
  await sql`declare reading no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql.raw<AnyRow>(`fetch ${BATCH_ROWS} from reading`).execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close reading`.execute(db);
}

/** Takes no write lock. On SQLite it occupies the one connection of `database`, so give it one of its own. */
export function withSnapshot<Result>(
  database: Database,
  engine: Engine,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (db) => {
    await sql.raw(BEGIN[engine]).execute(db);
    try {
      return await read({
        db,
        tableNames: () => tableNames(db, engine),
        rowsOf: (table) => (engine === 'sqlite' ? sqliteRows : postgresRows)(db, table),
      });
    } finally {
      await sql`rollback`.execute(db);
    }
  });
}
