import type { CalendarDate } from '@portal/domain';
import { COLUMNS, type Column, DATE_COLUMNS, OPTIONAL_COLUMNS } from './columns';
import { type ExtractRow, readCompany } from './company';
import { headingKey, readTable, type Table, type TableRow, UnreadableFile } from './table';
import { findDateOrder } from './written-dates';

export interface Extract {
  rows: ExtractRow[];
  /** What the reader should know about the file as a whole. */
  notices: string[];
}

function findColumns({ headings }: Table): [Column, number][] {
  const keys = headings.map(headingKey);
  const columns = (Object.keys(COLUMNS) as Column[]).map((column): [Column, number] => {
    const key = headingKey(COLUMNS[column]);
    if (keys.indexOf(key) !== keys.lastIndexOf(key)) {
      throw new UnreadableFile(`The file has two columns named ${COLUMNS[column]}. Remove one.`);
    }
    return [column, keys.indexOf(key)];
  });
  const missing = columns.filter(([column, at]) => at === -1 && !OPTIONAL_COLUMNS.includes(column));
  if (missing.length > 0) {
    const names = missing.map(([column]) => COLUMNS[column]).join(', ');
    throw new UnreadableFile(`The file lacks columns that deadlines are worked out from: ${names}.`);
  }
  return columns;
}

/** A name is kept as written. Elsewhere, full-width letters and digits count as plain ones. */
function cellsByColumn({ cells }: TableRow, columns: [Column, number][]): Record<Column, string> {
  const entries = columns.map(([column, at]) => [
    column,
    (cells[at] ?? '').normalize(column === 'name' ? 'NFC' : 'NFKC'),
  ]);
  return Object.fromEntries(entries);
}

/** A lost or extra cell moves every later one into the wrong column. */
function widthProblem({ cells }: TableRow, { headings }: Table): string | null {
  const width = headings.findLastIndex(Boolean) + 1;
  if (cells.length >= width && !cells.slice(headings.length).some(Boolean)) return null;
  return `The row has ${cells.length} ${cells.length === 1 ? 'cell' : 'cells'}, but there are ${width} headings.`;
}

/** Keeps the first readable row of each company. A repeat that says something else is not loaded. */
function markRepeats(rows: ExtractRow[]): ExtractRow[] {
  const firstRows = new Map<string, ExtractRow>();
  return rows.map((row) => {
    if (!row.company) return row;
    const { companyNumber } = row.company;
    const first = firstRows.get(companyNumber);
    if (!first) {
      firstRows.set(companyNumber, row);
      return row;
    }
    const isCopy = JSON.stringify(first.company) === JSON.stringify(row.company);
    const problem = isCopy
      ? `This row repeats line ${first.line}.`
      : `Company number ${companyNumber} is also on line ${first.line}, with different details. That line was used.`;
    return { ...row, company: null, isCopy, problems: [problem] };
  });
}

/** Reads a file in the layout of Companies House's company data product. */
export function readExtract(bytes: Buffer, today: CalendarDate): Extract {
  const table = readTable(bytes, [COLUMNS.name, COLUMNS.companyNumber]);
  if (!table) {
    throw new UnreadableFile(
      `This is not a Companies House extract: no row near the top has the headings ${COLUMNS.name} and ${COLUMNS.companyNumber}.`,
    );
  }
  const columns = findColumns(table);
  if (table.rows.length === 0) throw new UnreadableFile('The file has headings but no companies.');

  const records = table.rows.map((row) => ({
    line: row.line,
    cells: cellsByColumn(row, columns),
    problem: widthProblem(row, table),
  }));
  const order = findDateOrder(
    records.flatMap(({ line, cells }) => DATE_COLUMNS.map((column) => ({ line, text: cells[column] }))),
  );
  const rows = records.map(({ line, cells, problem }) => {
    const row = readCompany(line, cells, order === 'unproved' ? 'day first' : order, today);
    return problem ? { ...row, company: null, problems: [problem] } : row;
  });

  const notices = {
    'day first': [],
    'month first': ['The dates in this file are written month first, and were read that way.'],
    unproved: [
      'No date in this file shows whether the day or the month comes first. They were read day first.',
    ],
  };
  return { rows: markRepeats(rows), notices: notices[order] };
}
