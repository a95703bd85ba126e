import type { Readable } from 'node:stream';
import { CATEGORY_NAMES, fileNameFor, safeName } from '@portal/domain';
import yazl from 'yazl';
import type { Files } from '../../core/files';
import type { Download } from '../../http/download';
import { contentPlace, type DocumentRow } from './rows';

/**
 * Once the directory passes 64 kB, yazl counts a ZIP64 ending in the size but writes one only if told to.
 * This many entries stay under that, however long their names.
 */
const MAX_PLAIN_ENTRIES = 100;

/** Numbers a name that is taken, comparing as Windows and macOS do, so that unzipping overwrites nothing. */
export function uniqueNamer(): (path: string) => string {
  const lastNumbers = new Map<string, number>();
  const keyOf = (path: string): string => path.normalize().toUpperCase().toLowerCase();
  return (wanted) => {
    let path = wanted;
    let number = lastNumbers.get(keyOf(wanted)) ?? 1;
    while (lastNumbers.has(keyOf(path))) {
      number += 1;
      path = wanted.replace(/\.\w+$/, ` (${number})$&`);
    }
    lastNumbers.set(keyOf(path), 1).set(keyOf(wanted), number);
    return path;
  };
}

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  mtime: Date;
  open(): Promise<Readable>;
}

function entriesOf(files: Files, rows: readonly DocumentRow[]): ZipEntry[] {
  return rows.flatMap((row) => {
    if (!row.mime) return [];
    return {
      path: `${row.taxYear}/${CATEGORY_NAMES[row.category]}/${fileNameFor(row.title, row.mime)}`,
      sizeBytes: row.sizeBytes,
      mtime: new Date(row.createdAt),
      open: () => files.open(contentPlace(row), row.contentChecksum),
    };
  });
}

/** Opens one file at a time, as the reader gets to it. PDFs and pictures gain nothing from compression. */
export async function zipOf(
  files: Files,
  name: string,
  rows: readonly DocumentRow[],
  extras: readonly ZipEntry[] = [],
): Promise<Download> {
  const entries = [...entriesOf(files, rows), ...extras];
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  const unique = uniqueNamer();
  let reading: Readable | undefined;
  zip.on('error', fail);
  output.once('close', () => reading?.destroy());

  for (const { path, sizeBytes: size, mtime, open } of entries) {
    zip.addReadStreamLazy(unique(path), { size, mtime, compress: false }, (opened) => {
      open().then((stream) => {
        reading = stream.once('error', fail);
        if (output.destroyed) stream.destroy();
        else opened(null, stream);
      }, fail);
    });
  }

  const ending = { forceZip64Format: entries.length > MAX_PLAIN_ENTRIES, comment: '' };
  // A declared length lets the reader tell a cut download from a whole one, through any proxy.
  // The typings leave out the size that yazl documents for this callback.
  const sizeBytes = await new Promise<number>((resolve) => zip.end(ending, resolve as () => void));
  return { mime: 'application/zip', fileName: `${safeName(name)}.zip`, sizeBytes, bytes: output };
}
