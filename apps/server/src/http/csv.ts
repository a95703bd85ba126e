import { Readable } from 'node:stream';
import { batchSizes } from '../core/slices';
import type { Download } from './download';

export type Batches = AsyncIterable<string[][]>;

/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_KEPT_AS_TEXT = /^\s*[=+\-@]|^[\d\s.,/:()%£$€e+-]+$/i;

export function textCell(text: string): string {
  return NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text;
}

/** The byte order mark tells Excel that it is UTF-8. */
export function csvDownload(fileName: string, header: string[], batches: Batches): Download {
  async function* text(): AsyncIterable<string> {
    const { default: Papa } = await import('papaparse');
    yield `${Papa.BYTE_ORDER_MARK}${Papa.unparse([header])}\r\n`;
    for await (const rows of batches) if (rows.length > 0) yield `${Papa.unparse(rows)}\r\n`;
  }
  return { mime: 'text/csv', fileName, bytes: Readable.from(text(), { objectMode: false }) };
}

export async function* inBatches<Row extends { sequence: number }>(
  readAfter: (sequence: number, limit: number) => Promise<Row[]>,
  toCells: (row: Row) => string[],
): Batches {
  let sequence = 0;
  for await (const limit of batchSizes()) {
    const rows = await readAfter(sequence, limit);
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(toCells);
    sequence = last.sequence;
  }
}
