import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@portal/domain';
import { ApiError } from '../../../core/errors';
import { giveWay } from '../../../core/slices';
import { workerThread } from '../../../core/worker-thread';
import type { SheetRow } from './limits.js';
import type { SheetResult, SheetTask } from './sheet-worker.js';

export type { SheetRow };

const HEAP_MB = 768;

export interface Sheet {
  headings: string[];
  rows: SheetRow[];
  notices: string[];
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  const message = `The file is over ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Keep only your own clients, or split it.`;
  throw new ApiError('too_large', message);
}

/** Reads CSV files and workbooks in a thread of their own, so that none can hold up or exhaust the server. */
export class SheetReader {
  readonly #pool = workerThread<SheetTask, SheetResult>(
    new URL('./sheet-worker.js', import.meta.url),
    HEAP_MB,
  );

  /** `knownKeys` tell the row of headings from a title above it. */
  constructor(private readonly knownKeys: ReadonlySet<string>) {}

  async read(file: Uint8Array): Promise<Sheet> {
    checkFileSize(file.length);
    const result = await this.#pool
      .run({ file, knownKeys: this.knownKeys, maxRows: MAX_IMPORT_ROWS })
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        throw new ApiError(
          'too_large',
          'The file has too many cells. Remove the columns that you do not need.',
        );
      });
    if ('refusal' in result) throw new ApiError(result.code, result.refusal);

    const rows: SheetRow[] = [];
    for (const page of result.pages) {
      rows.push(...JSON.parse(page));
      await giveWay();
    }
    return { headings: result.headings, rows, notices: result.notices };
  }

  close(): Promise<void> {
    return this.#pool.destroy();
  }
}
