import { promisify } from 'node:util';
import { constants, deflateRaw, inflateRaw } from 'node:zlib';
import type { TableRows } from '../../db/load-tables';
import type { Snapshot } from '../../db/snapshot';
import type { Entry } from './archive';

const ENTRY_CHARACTERS = 1_000_000;

/** A table's rows as compressed JSON arrays, which is all that either engine's values need. */
export async function* entriesOfTable(
  snapshot: Snapshot,
  table: string,
): AsyncIterable<Entry & { rowCount: number }> {
  let columns: string[] = [];
  let lines: string[] = [];
  let characters = 0;

  async function flush(): Promise<Entry & { rowCount: number }> {
    const body = await promisify(deflateRaw)(`[${lines}]`, {
      level: constants.Z_BEST_SPEED,
      chunkSize: ENTRY_CHARACTERS,
    });
    const rowCount = lines.length;
    lines = [];
    characters = 0;
    return { head: { type: 'rows', table, columns }, body, rowCount };
  }

  for await (const rows of snapshot.rowsOf(table)) {
    columns = Object.keys(rows[0] ?? {});
    for (const row of rows) {
      const line = JSON.stringify(Object.values(row));
      lines.push(line);
      characters += line.length;
      if (characters >= ENTRY_CHARACTERS) yield await flush();
    }
  }
  if (lines.length > 0) yield await flush();
}

/** Stops where the files begin. */
export async function* rowsIn(entries: AsyncIterable<Entry>): AsyncIterable<TableRows> {
  for await (const { head, body } of entries) {
    if (head.type === 'start') continue;
    if (head.type !== 'rows') return;
    const text = await promisify(inflateRaw)(body, { chunkSize: ENTRY_CHARACTERS });
    yield { table: head.table, columns: head.columns, rows: JSON.parse(text.toString()) };
  }
}
