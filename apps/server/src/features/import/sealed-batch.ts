import { deflateSync, inflateSync } from 'node:zlib';
import type { Keys } from '../../core/keys';

/** Compressed, since a whole file's rows are stored in one transaction, which every request waits for. */
export function sealBatch(keys: Keys, importId: string, position: number, rows: readonly object[]): string {
  return keys.seal(
    'imports',
    `${importId}/${position}`,
    deflateSync(JSON.stringify(rows)).toString('base64'),
  );
}

export function openBatch<Row>(keys: Keys, importId: string, position: number, sealed: string): Row[] {
  const packed = Buffer.from(keys.unseal(`${importId}/${position}`, sealed), 'base64');
  return JSON.parse(inflateSync(packed).toString());
}
