import { afterAll } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readClientList } from '../read/client-list';
import { KNOWN_HEADING_KEYS, mappingProblem, suggestMapping } from '../read/columns';
import { SheetReader } from '../sheet/sheet-reader';

const reader = new SheetReader(KNOWN_HEADING_KEYS);
afterAll(() => reader.close());

/** Reads a file with the columns that its headings suggest. */
export async function readList(content, today = '2027-01-15') {
  const sheet = await reader.read(Buffer.from(content));
  const mapping = suggestMapping(sheet);
  const problem = mappingProblem(sheet, mapping);
  if (problem) throw new Error(problem);
  const { rows, notices } = await readClientList(sheet, mapping, today);
  return { notices, rows: rows.toSorted((one, other) => one.line - other.line) };
}

export function workbookOf(sheets) {
  const all = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }));
  return writeWorkbook(all).toBuffer();
}
