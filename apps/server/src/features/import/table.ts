import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { CommandError } from '../../core/errors';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_ROWS = 30_000;
const MAX_TITLE_LINES = 50;

/** The file as a whole cannot be used. The message is fit to show. */
export class UnreadableFile extends CommandError {}

export interface TableRow {
  /** The line of the file on which the row starts, counted from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  rows: TableRow[];
}

/** "Accounts.NextDueDate" and " accounts next due date" are one heading. */
export function headingKey(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new UnreadableFile(
      `The file is over ${MAX_FILE_BYTES / 1024 / 1024} MB. Keep only your own clients, or split it.`,
    );
  }
}

function checkRowCount(count: number): void {
  if (count > MAX_ROWS) {
    throw new UnreadableFile(
      `The file has over ${MAX_ROWS.toLocaleString('en-GB')} rows. Keep only your own clients, or split it.`,
    );
  }
}

function countLineBreaks(content: Buffer | string, start = 0, end = content.length): number {
  let count = 0;
  for (let at = content.indexOf('\n', start); at !== -1 && at < end; at = content.indexOf('\n', at + 1))
    count += 1;
  return count;
}

function isWorkbook(bytes: Buffer): boolean {
  return ['504b0304', 'd0cf11e0'].includes(bytes.toString('hex', 0, 4));
}

function decode(bytes: Buffer): string {
  const encoding = chardet.detect(bytes);
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw new UnreadableFile('The file is not text that can be read. Save it as “CSV UTF-8”.');
  }
  return iconv.decode(bytes, encoding);
}

/** The rows under the first line that holds all of `keyHeadings`. Null when no line near the top does. */
export function readTable(bytes: Buffer, keyHeadings: readonly string[]): Table | null {
  checkFileSize(bytes.length);
  if (bytes.length === 0) throw new UnreadableFile('The file is empty.');
  if (isWorkbook(bytes)) {
    throw new UnreadableFile(
      'This is a spreadsheet workbook or a zip file. Open it, and save the sheet as CSV.',
    );
  }
  checkRowCount(countLineBreaks(bytes) - MAX_TITLE_LINES - 1);

  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const top = text.split('\n', MAX_TITLE_LINES + 1);
  const titleLines = top.findIndex((line) =>
    keyHeadings.every((key) => headingKey(line).includes(headingKey(key))),
  );
  if (titleLines === -1) return null;

  const { delimiter } = Papa.parse(top[titleLines] ?? '').meta;
  const bodyStart = top.slice(0, titleLines).reduce((length, line) => length + line.length + 1, 0);
  const [header, ...rows] = splitRows(text.slice(bodyStart), delimiter, titleLines + 1);
  const headings = header?.cells ?? [];
  // Files that were joined end to end repeat their headings.
  return {
    headings,
    rows: rows.filter(({ cells }) => !headings.every((heading, at) => heading === cells[at])),
  };
}

function splitRows(body: string, delimiter: string, firstLine: number): TableRow[] {
  const rows: TableRow[] = [];
  let line = firstLine;
  let start = 0;
  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const lineBreaks = countLineBreaks(body, start, meta.cursor);
      // A quotation mark left open swallows the rows after it, so they cannot be told apart.
      if (errors.length > 0 && lineBreaks > 1) {
        throw new UnreadableFile(`Line ${line} has a quotation mark that is not closed.`);
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      checkRowCount(rows.length - 1);
      line += lineBreaks;
      start = meta.cursor;
    },
  });
  return rows;
}
