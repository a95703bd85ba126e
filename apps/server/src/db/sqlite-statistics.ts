import { sql } from 'kysely';
import type { Database } from './schema';

/** What SQLite assumes of a table, and of each value of an indexed column, when it has no statistics. */
const TABLE_ROWS = 1_000_000;
const ROWS_A_VALUE = 10;
const PARTIAL_INDEX_ROWS = 10_000;

interface FirmIndex {
  table: string;
  name: string;
  isPartial: number;
  isUnique: number;
  columnCount: number;
  stat: string | null;
}

/**
 * The rows in the index, and then those that share a value of its first column, of its first two, and so on.
 * A skip-scan would offer the index to any query that filters by its second column.
 */
function statOf({ isPartial, isUnique, columnCount }: FirmIndex): string {
  const rowCount = isPartial ? PARTIAL_INDEX_ROWS : TABLE_ROWS;
  const shares = [rowCount, ...Array<number>(columnCount - 1).fill(ROWS_A_VALUE)];
  return [rowCount, ...(isUnique ? shares.with(-1, 1) : shares), 'noskipscan'].join(' ');
}

/**
 * SQLite would take a firm to have ten rows in any table, and so walk all of them rather than use a better index.
 * This tells it that a firm has every row. Unlike ANALYZE, it gives the same plans at any size, so a test can
 * vouch for them. See "Fixed results of ANALYZE" in https://sqlite.org/lang_analyze.html.
 */
export async function fixStatistics(db: Database): Promise<void> {
  // This makes the table of statistics if there is none, and has SQLite read it.
  const reload = sql`analyze sqlite_schema`;
  const tables = await sql`select name from sqlite_schema where name = 'sqlite_stat1'`.execute(db);
  if (tables.rows.length === 0) await db.transaction().execute((tx) => reload.execute(tx));

  const { rows } = await sql<FirmIndex>`select tables.name as "table", list.name, list.partial as "isPartial",
      list."unique" as "isUnique", (select count(*) from pragma_index_info(list.name)) as "columnCount",
      (select stat from sqlite_stat1 where idx = list.name) as stat
    from sqlite_schema as tables, pragma_index_list(tables.name) as list, pragma_index_info(list.name) as columns
    where tables.type = 'table' and columns.seqno = 0 and columns.name = 'firmId'`.execute(db);
  if (rows.every((index) => index.stat === statOf(index))) return;

  await db.transaction().execute(async (tx) => {
    await sql`delete from sqlite_stat1`.execute(tx);
    for (const index of rows)
      await sql`insert into sqlite_stat1 values (${index.table}, ${index.name}, ${statOf(index)})`.execute(
        tx,
      );
    await reload.execute(tx);
  });
}
