import type { InsertObject } from 'kysely';
import type { Database, Schema } from './schema';

/** Keeps the widest table under SQLite's limit of 32,766 values in a statement. */
const ROWS_AT_ONCE = 500;

export async function insertAll<Table extends keyof Schema>(
  db: Database,
  table: Table,
  rows: readonly InsertObject<Schema, Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .execute();
  }
}
