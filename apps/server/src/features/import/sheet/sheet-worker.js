// Plain JavaScript, so that a worker thread loads it with no loader, from the source as from the bundle.
import { MAX_COLUMNS, Refusal, tooLarge } from './limits.js';

/**
 * @import { Reading, SheetRow } from './limits.js'
 * @typedef {Reading & { file: Uint8Array }} SheetTask
 * @typedef {{ headings: string[], pages: string[], notices: string[] }} Pages
 *   The rows come as pages of JSON, so that the server takes them in a few at a time.
 * @typedef {Pages | { refusal: string, code: Refusal['code'] }} SheetResult
 */

const PAGE_ROWS = 500;
const MAX_CELL_LENGTH = 2000;

/**
 * @param {SheetTask} task
 * @returns {Promise<{ rows: SheetRow[], notices: string[] }>}
 */
async function readRows({ file, ...reading }) {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') {
    throw new Refusal('This workbook has a password, or is an old .xls file. Save it as plain .xlsx or CSV.');
  }
  if (signature === '504b0304') return (await import('./read-workbook.js')).readWorkbook(bytes, reading);
  return {
    rows: bytes.length > 0 ? (await import('./read-csv.js')).readCsv(bytes, reading) : [],
    notices: [],
  };
}

/**
 * @param {SheetTask} task
 * @returns {Promise<SheetResult>}
 */
export default async function readPages(task) {
  try {
    const { rows: all, notices } = await readRows(task);
    for (const row of all) {
      if (row.cells.findLastIndex(Boolean) >= MAX_COLUMNS) throw tooLarge(`has over ${MAX_COLUMNS} columns`);
      row.cells = row.cells.slice(0, MAX_COLUMNS).map((cell) => cell.slice(0, MAX_CELL_LENGTH));
    }
    const headings = all[0]?.cells;
    if (!headings) throw new Refusal('The file is empty.');
    // Files that were joined end to end repeat their headings.
    const rows = all.filter(({ cells }) => !headings.every((heading, at) => heading === cells[at]));
    const pages = Array.from({ length: Math.ceil(rows.length / PAGE_ROWS) }, (_, page) =>
      JSON.stringify(rows.slice(page * PAGE_ROWS, (page + 1) * PAGE_ROWS)),
    );
    return { headings, pages, notices };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.message, code: error.code };
    throw error;
  }
}
