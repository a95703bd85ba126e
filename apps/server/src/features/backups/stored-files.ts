import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { FilePlace } from '../../core/files';
import { giveWay } from '../../core/slices';
import type { Database } from '../../db/schema';
import { MissingFileError, type Storage } from '../../ports/storage';
import { contentPlace, thumbnailPlace } from '../documents';

/** Enough to hide an S3 store's delay, and few enough that the largest files fit in memory together. */
const FILES_AT_ONCE = 4;
const BATCH_ROWS = 1000;

interface Owner {
  id: string;
  storageKey: string;
}

interface FileColumn {
  table: 'documents' | 'signedCopies' | 'threadPosts';
  /** A row has a file exactly when this column holds its checksum. */
  column: string;
  placeOf(row: Owner): FilePlace;
}

const ownPlace = ({ id, storageKey }: Owner): FilePlace => ({ storageKey, recordId: id });

/** Every feature's files. A test fails if a table has a checksum that is not here. */
export const FILE_COLUMNS: FileColumn[] = [
  { table: 'documents', column: 'contentChecksum', placeOf: contentPlace },
  { table: 'documents', column: 'thumbnailChecksum', placeOf: thumbnailPlace },
  { table: 'signedCopies', column: 'checksum', placeOf: ownPlace },
  { table: 'threadPosts', column: 'checksum', placeOf: ownPlace },
];

export interface NamedFile extends FilePlace {
  checksum: string;
}

/** The files that the database names, in the tables that it has. */
export async function listNamedFiles(db: Database, tables: string[]): Promise<NamedFile[]> {
  const files: NamedFile[] = [];
  for (const { table, column, placeOf } of FILE_COLUMNS.filter((each) => tables.includes(each.table))) {
    const checksum = sql.ref<string>(column);
    const query = db
      .selectFrom(table)
      .select(['id', sql.ref<string>('storageKey').as('storageKey'), checksum.as('checksum')])
      .where(checksum, 'is not', null)
      .orderBy('id')
      .limit(BATCH_ROWS);
    let rows = await query.execute();
    for (let last = rows.at(-1); last; last = rows.at(-1)) {
      files.push(...rows.map((row) => ({ ...placeOf(row), checksum: row.checksum })));
      await giveWay();
      rows = await query.where('id', '>', last.id).execute();
    }
  }
  return files;
}

/** Works on a few items at once, and gives the results in order. */
export function aFewAtOnce<Item, Result>(
  items: Iterable<Item> | AsyncIterable<Item>,
  work: (item: Item) => Promise<Result>,
): AsyncIterable<Result> {
  return Readable.from(items, { highWaterMark: 1 }).map(work, { concurrency: FILES_AT_ONCE });
}

/** The ciphertext as it is stored, or null if there is no such file. */
export async function readStored(
  storage: Storage,
  key: string,
): Promise<{ bytes: Buffer; checksum: string } | null> {
  const hash = createHash('sha256');
  const chunks: Buffer[] = [];
  try {
    for await (const chunk of storage.read(key)) {
      hash.update(chunk);
      chunks.push(chunk);
    }
  } catch (error) {
    if (error instanceof MissingFileError) return null;
    throw error;
  }
  return { bytes: Buffer.concat(chunks), checksum: hash.digest('hex') };
}
