import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { type Pence, plainPounds } from '@portal/domain';
import type { Keys } from '../../core/keys';
import type { AnyRow, Snapshot } from '../../db/snapshot';
import { csvDownload, textCell } from '../../http/csv';
import type { Sheet } from './sheets';

export interface Lookups {
  keys: Keys;
  /** Of each person and client, by id. */
  names: Map<string, string>;
  /** Of each record's file or folder within the export, by id. */
  paths: Map<string, string>;
}

const INTERNAL =
  /^(firmId|sortName|searchText|version|storageKey|hash|gatherKey|ticketId|runAt|rollsOn|linkedEntityId|thumbnail\w*|\w*[cC]hecksum|(?!doc)\w+Hash|\w+Revision|(last|read)\w*Sequence)$/;

/** Each of these ids gets a name beside it, under this heading. */
const NAMED_IDS: Record<string, string> = {
  entityId: 'client',
  userId: 'person',
  personId: 'person',
  clientId: 'person',
  ownerId: 'owner',
  accountantId: 'accountant',
  actorId: 'actor',
  authorId: 'author',
  sentById: 'sentBy',
  reviewedBy: 'reviewer',
};

const FLAG = /^(is|has|was)[A-Z]/;
const DATE_COLUMN = /(On|At|Date|To|End|Since|Point|wantedBy)$|^(at|start|end)$/;
const DATE = /^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/;

function opened(sheet: Sheet, row: AnyRow, keys: Keys): AnyRow {
  const plain: AnyRow = {};
  for (const [column, value] of Object.entries(row)) {
    const name = column.replace(/^sealed(.)/, (_, first: string) => first.toLowerCase());
    const isSealed = name !== column && value !== null;
    plain[name] = isSealed
      ? keys.unseal(sheet.recordIdOf?.(row, name) ?? String(row.id), String(value))
      : value;
  }
  return plain;
}

/** “netPence” becomes “Net (£)”, and “sentById” “Sent by ID”. */
function heading(column: string): string {
  const words = column
    .replace(/Pence$/, ' (£)')
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/\b(id|vat|utr|paye)\b/g, (initials) => initials.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function cellMaker(column: string): (value: string | number) => string {
  if (column.endsWith('Pence')) return (value) => plainPounds(value as Pence);
  if (FLAG.test(column)) return (value) => (value ? 'Yes' : 'No');
  const takesDates = DATE_COLUMN.test(column);
  return (value) =>
    typeof value === 'number' || (takesDates && DATE.test(value)) ? String(value) : textCell(value);
}

interface Column {
  title: string;
  cellOf(row: AnyRow): string;
}

function columnsFor(sheet: Sheet, sample: AnyRow, { names, paths }: Lookups): Column[] {
  const lookedUp = (title: string, column: string, texts: Map<string, string>): Column => ({
    title: heading(title),
    cellOf: (row) => textCell(texts.get(String(row[column])) ?? ''),
  });
  const columns: Column[] = [];
  for (const column of Object.keys(sample).filter((name) => !INTERNAL.test(name))) {
    const toCell = cellMaker(column);
    if (NAMED_IDS[column]) columns.push(lookedUp(NAMED_IDS[column], column, names));
    columns.push({
      title: heading(column),
      cellOf: ({ [column]: value = null }) => (value === null ? '' : toCell(value)),
    });
  }
  return sheet.pathColumn ? [...columns, lookedUp(sheet.pathColumn, 'id', paths)] : columns;
}

/** Resolves to whether there was any row. With none, there is no file. */
export async function writeSheet(
  snapshot: Snapshot,
  sheet: Sheet,
  lookups: Lookups,
  file: string,
): Promise<boolean> {
  async function* shapedBatches(): AsyncGenerator<AnyRow[], undefined> {
    for await (const stored of snapshot.rowsOf(sheet.table)) {
      const rows = stored
        .map((row) => opened(sheet, row, lookups.keys))
        .flatMap(sheet.shape ?? ((row) => [row]));
      if (rows.length > 0) yield rows;
    }
  }
  const batches = shapedBatches();
  try {
    const { value: first } = await batches.next();
    if (!first?.[0]) return false;
    const columns = columnsFor(sheet, first[0], lookups);
    const toCells = (rows: AnyRow[]): string[][] =>
      rows.map((row) => columns.map(({ cellOf }) => cellOf(row)));
    async function* cells(opening: AnyRow[]): AsyncIterable<string[][]> {
      yield toCells(opening);
      for await (const rows of batches) yield toCells(rows);
    }
    const { bytes } = csvDownload(
      sheet.name,
      columns.map(({ title }) => title),
      cells(first),
    );
    await pipeline(bytes, createWriteStream(file, { flags: 'wx', mode: 0o600 }));
    return true;
  } finally {
    await batches.return(undefined);
  }
}
