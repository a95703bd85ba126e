import { CompiledQuery, sql } from 'kysely';
import type { Database, Engine } from './schema';
import { type AnyRow, tableNames } from './snapshot';

export interface TableRows {
  table: string;
  columns: string[];
  rows: AnyRow[string][][];
}

/** Well under what either engine lets one statement have. */
const MAX_PARAMETERS = 10_000;

/**
 * Triggers would change the rows that are copied, foreign keys would need them in order, and an index is
 * quicker to build afterwards. Each query gives the statements that take these off and put them back.
 */
const HINDRANCES: Record<Engine, string> = {
  sqlite: `select format('drop %s "%w"', type, name) as lift, sql as "putBack"
    from sqlite_master where type in ('index', 'trigger') and sql is not null order by rowid`,
  postgres: `select 3 as step, format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "putBack"
      from pg_constraint where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace
    union all select 2, format('alter table %I disable trigger user', tablename),
        format('alter table %I enable trigger user', tablename)
      from pg_tables where schemaname = current_schema()
    union all select 1, format('drop index %I', indexname), indexdef
      from pg_indexes where schemaname = current_schema() and indexdef not like 'CREATE UNIQUE%'
    order by step`,
};

async function insert(db: Database, engine: Engine, { table, columns, rows }: TableRows): Promise<void> {
  const start = sql`insert into ${sql.id(table)} (${sql.join(columns.map((name) => sql.id(name)))})`.compile(
    db,
  );
  const rowsAtOnce = Math.floor(MAX_PARAMETERS / columns.length);
  for (let from = 0; from < rows.length; from += rowsAtOnce) {
    const some = rows.slice(from, from + rowsAtOnce);
    let count = 0;
    const marks = some.map((row) => `(${row.map(() => (engine === 'sqlite' ? '?' : `$${++count}`))})`);
    await db.executeQuery(CompiledQuery.raw(`${start.sql} values ${marks}`, some.flat()));
  }
}

/** Makes a new database, which nothing else has open, hold exactly these rows. Close it afterwards. */
export async function loadTables(
  db: Database,
  engine: Engine,
  batches: AsyncIterable<TableRows>,
): Promise<void> {
  if (engine === 'sqlite') {
    await sql`pragma foreign_keys = off`.execute(db);
    // With a write-ahead log, every page would be written twice.
    await sql`pragma journal_mode = memory`.execute(db);
  }
  await db.transaction().execute(async (tx) => {
    const { rows: hindrances } = await sql
      .raw<{ lift: string; putBack: string }>(HINDRANCES[engine])
      .execute(tx);
    for (const { lift } of hindrances) await sql.raw(lift).execute(tx);
    for (const table of await tableNames(tx, engine)) await sql`delete from ${sql.id(table)}`.execute(tx);
    for await (const batch of batches) await insert(tx, engine, batch);
    for (const { putBack } of hindrances) await sql.raw(putBack).execute(tx);
    if (engine === 'sqlite') return;
    // Or the first queries would be planned for empty tables.
    for (const table of await tableNames(tx, engine)) await sql`analyze ${sql.id(table)}`.execute(tx);
  });
}
