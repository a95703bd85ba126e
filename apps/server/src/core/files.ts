import { createHash, type Hash } from 'node:crypto';
import { type Duplex, PassThrough, Readable } from 'node:stream';
import type { StagedFile, Storage } from '../ports/storage';
import type { FileCipher } from './file-cipher';
import type { Keys } from './keys';

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const SMALL_FILE_BYTES = 256 * 1024;

export interface FilePlace {
  storageKey: string;
  /** The file opens only for the same id. */
  recordId: string;
}

export interface SealedFile extends StagedFile {
  /** Of the ciphertext. Keep it with the record, to open the file with. */
  checksum: string;
}

/**
 * Destroying the result lets go of the source, and an error anywhere comes out of the result. Unlike
 * `pipeline`, this never destroys the cipher, which the library answers with an uncaught exception.
 */
function through(bytes: Bytes, cipher: Duplex): Readable {
  const input = Readable.from(bytes, { highWaterMark: 1 });
  // In object mode, reading does not copy the waiting chunks into one.
  const output = new PassThrough({ objectMode: true, highWaterMark: 4 });
  for (const stream of [input, cipher]) stream.on('error', (error: Error) => output.destroy(error));
  // An error that comes before the reader does is still thrown when it starts to read.
  output.on('error', () => {}).once('close', () => input.destroy());
  return input.pipe(cipher).pipe(output);
}

async function* hashed(bytes: Bytes, hash: Hash): AsyncIterable<Uint8Array> {
  for await (const chunk of bytes) {
    hash.update(chunk);
    yield chunk;
  }
}

/** Files that are encrypted on their way into storage, and proved whole on their way out. */
export class Files {
  #cipher: Promise<FileCipher> | undefined;

  constructor(
    readonly storage: Storage,
    private readonly keys: Keys,
  ) {}

  async stage({ storageKey, recordId }: FilePlace, bytes: Bytes): Promise<SealedFile> {
    const sealed = through(bytes, (await this.#loadCipher()).encrypt(recordId));
    const hash = createHash('sha256');
    const staged = await this.storage.stage(storageKey, hashed(sealed, hash)).finally(() => sealed.destroy());
    return { ...staged, checksum: hash.digest('hex') };
  }

  /**
   * Reads a large file twice. Checking it first makes damage an error before any reply has begun, and keeps
   * malformed frames from the cipher library, which can throw on them where nothing can catch it.
   */
  async open({ storageKey, recordId }: FilePlace, checksum: string | null): Promise<Readable> {
    const hash = createHash('sha256');
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    for await (const chunk of this.storage.read(storageKey)) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes <= SMALL_FILE_BYTES) chunks.push(chunk);
    }
    if (hash.digest('hex') !== checksum) {
      throw new Error(`The stored file ${storageKey} is damaged. Restore it from a backup.`);
    }
    const sealed = sizeBytes <= SMALL_FILE_BYTES ? chunks : this.storage.read(storageKey);
    return through(sealed, (await this.#loadCipher()).decrypt(recordId));
  }

  #loadCipher(): Promise<FileCipher> {
    this.#cipher ??= import('./file-cipher').then(({ fileCipher }) => fileCipher(this.keys.fileKey));
    return this.#cipher;
  }
}
