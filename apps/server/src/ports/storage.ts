/** A file that is whole and durable, but not yet under its key. */
export interface StagedFile {
  /** Puts it under its key in one step, replacing what was there. Quick enough for a transaction. */
  publish(): Promise<void>;
  /** Does nothing once it is published. */
  discard(): Promise<void>;
}

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

export class MissingFileError extends Error {
  constructor(readonly key: string) {
    super(`The stored file ${key} is missing. Restore it from a backup.`);
  }
}

/** The store cannot be reached or refuses the portal. That says nothing about any one file. */
export class StorageUnavailableError extends Error {}

/** No upload takes this long, so a staged file of this age belongs to no living process. */
export const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;

/** Where files are kept. It only ever sees ciphertext. */
export interface Storage {
  /** If `bytes` throws, so does this, and nothing is left behind. */
  stage(key: string, bytes: AsyncIterable<Uint8Array>): Promise<StagedFile>;
  /** Throws a MissingFileError if there is no such file. */
  read(key: string): AsyncIterable<Buffer>;
  /** Every published file, in no set order. One that comes or goes meanwhile may be left out. */
  list(): AsyncIterable<StoredFile>;
  /** Harmless if there is no such file. */
  remove(key: string): Promise<void>;
  /** Deletes what an earlier process staged and never published. */
  sweep(): Promise<void>;
}
